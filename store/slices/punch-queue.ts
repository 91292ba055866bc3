import { msBetween } from '@earlybell/domain/instant';
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { StoredPunch } from '@/hooks/punches/stored-punches';

export interface QueuedPunch extends StoredPunch {
  /** Held back for a few seconds, in case a position comes. */
  locating?: boolean;
  /** The disk refused it, so it lasts only while the app stays open. */
  unsaved?: boolean;
}

const queue = createEntityAdapter({
  selectId: ({ punch }: QueuedPunch) => punch.id,
  sortComparer: (a, b) => msBetween(b.punch.at, a.punch.at),
});

/** The punches on this phone that the server does not hold, the oldest first. */
export const punchQueueSlice = createSlice({
  name: 'punchQueue',
  initialState: queue.getInitialState(),
  reducers: {
    punchesFound: queue.addMany,
    punchKept: queue.setOne,
    punchDropped: queue.removeOne,
  },
  selectors: { selectEveryonesPunches: queue.getSelectors().selectAll },
});

export const { punchesFound, punchKept, punchDropped } = punchQueueSlice.actions;
export const { selectEveryonesPunches } = punchQueueSlice.selectors;
