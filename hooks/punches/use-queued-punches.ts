import type { Assignment } from '@earlybell/domain/contract/shapes';
import { applyPunch, punchRefusal } from '@earlybell/domain/punches';
import { createSelector } from '@reduxjs/toolkit';
import { useStoreState, type StoreState } from '@/store';
import { selectEveryonesPunches, type QueuedPunch } from '@/store/slices/punch-queue';

export const selectPersonId = (state: StoreState): string | undefined =>
  state.session.current?.employee.id;

const selectOwn = createSelector([selectEveryonesPunches, selectPersonId], (punches, personId) =>
  punches.filter((queued) => queued.personId === personId),
);

/** What the person signed in has yet to send, in order. */
export const selectWaiting = createSelector([selectOwn], (own) =>
  own.filter(({ refusal }) => refusal === null),
);

/** The person's punches on this phone, the refused ones too. */
export const useOwnPunches = (): QueuedPunch[] => useStoreState(selectOwn);

export const useQueuedPunches = (): QueuedPunch[] => useStoreState(selectWaiting);

export const useQueuedPunchCount = (): number => useQueuedPunches().length;

/** The assignment as it will stand once the queue has been sent. */
export const withQueuedPunches = (assignment: Assignment, queue: QueuedPunch[]): Assignment =>
  queue
    .filter(({ punch }) => punch.jobId === assignment.job.id)
    .reduce(
      (shown, { punch }) =>
        punchRefusal(shown, punch, punch.at) ? shown : applyPunch(shown, punch, punch.at),
      assignment,
    );
