import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@earlybell/domain/instant';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { firstPages } from './reading-place';

export const COPY_LIFE_MS = 30 * MINUTES_PER_DAY * MS_PER_MINUTE;
// Android cannot read back a stored value of more than about 2 MB.
const MOST_BYTES = 1_500_000;
const MOST_QUERIES = 100;
// A restored list fetches each of its pages again, one after another.
const MOST_PAGES = 4;

type SavedQuery = PersistedClient['clientState']['queries'][number];

const pagedData = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function shortened(data: unknown): unknown {
  const { data: paged } = pagedData.safeParse(data);
  return paged ? firstPages(paged, MOST_PAGES) : data;
}

const asLastLoaded = ({ state, ...query }: SavedQuery): SavedQuery => ({
  ...query,
  state: {
    ...state,
    data: shortened(state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
  },
});

const neededForWork = ({ queryKey: [resource] }: SavedQuery): number =>
  Number(resource === 'assignments' || resource === 'config');

/** Cuts the copy down to size. What a work day needs is kept first, then what is newest. */
export function trimCopy(copy: PersistedClient): PersistedClient {
  const wanted = copy.clientState.queries
    .filter(({ state }) => copy.timestamp - state.dataUpdatedAt < COPY_LIFE_MS)
    .sort(
      (a, b) =>
        neededForWork(b) - neededForWork(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .slice(0, MOST_QUERIES)
    .map(asLastLoaded);

  const queries: SavedQuery[] = [];
  let room = MOST_BYTES;
  for (const query of wanted) {
    const { length } = new TextEncoder().encode(JSON.stringify(query));
    if (length > room) continue;
    room -= length;
    queries.push(query);
  }
  return { ...copy, clientState: { mutations: [], queries } };
}
