// Live updates patch the cache, so that one posting does not make every phone fetch at once.
import { offerDetail, type OfferDetail } from '@earlybell/domain/contract/offers';
import type { JobStatus, Offer, Page } from '@earlybell/domain/contract/shapes';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { queryClient } from './query-client';

type OfferPages = InfiniteData<Page<Offer>>;

const matchingList = { queryKey: ['jobs', {}, 'pages'], exact: true };
const everyList: QueryFilters = {
  queryKey: ['jobs'],
  predicate: ({ queryKey }) => queryKey.at(-1) === 'pages',
};
const everyDetail: QueryFilters = {
  queryKey: ['jobs'],
  predicate: ({ queryKey }) => queryKey.at(-1) !== 'pages',
};

/** `change` returns nothing to leave a query alone. A patch does not count as a fetch. */
function patch<Data>(filters: QueryFilters, change: (data: Data) => Data | undefined): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const apply = (): void =>
      void queryClient.setQueryData<Data>(query.queryKey, (data) => data && change(data), {
        updatedAt: query.state.dataUpdatedAt,
      });
    apply();
    // An answer that is on its way may be older than this news.
    if (query.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
  }
}

const patchDetails = (postingId: string, change: (detail: OfferDetail) => OfferDetail): void =>
  patch(everyDetail, (data) => {
    const { data: detail } = offerDetail.safeParse(data);
    return detail?.postingId === postingId ? change(detail) : undefined;
  });

const without = (list: OfferPages, postingId: string): OfferPages => ({
  ...list,
  pages: list.pages.map((page) => ({
    ...page,
    items: page.items.filter((offer) => offer.postingId !== postingId),
  })),
});

const nearestFirst = (a: Offer, b: Offer): number =>
  (a.distanceMiles ?? 0) - (b.distanceMiles ?? 0) ||
  (a.startsAt + a.id < b.startsAt + b.id ? -1 : 1);

/** An offer that belongs after the loaded pages is left for the next page to bring. */
function withOffer(list: OfferPages, offer: Offer): OfferPages {
  const home = list.pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null ||
      items.some((listed) => listed.id === offer.id || nearestFirst(offer, listed) < 0),
  );
  const pages = without(list, offer.postingId).pages.map((page, index) =>
    index === home ? { ...page, items: [...page.items, offer].sort(nearestFirst) } : page,
  );
  return { ...list, pages };
}

const asOpen = (offer: Offer): OfferDetail => ({
  ...offer,
  standing: 'open',
  unavailableDates: [],
});

/** A new or changed posting that matches the substitute. */
export function receiveOffer(offer: Offer): void {
  patch<OfferPages>(matchingList, (list) => withOffer(list, offer));
  patchDetails(offer.postingId, () => asOpen(offer));
}

export const acceptKey = (postingId: string): string[] => ['accept', postingId];

/** A posting has no open day left. Whoever it now belongs to keeps seeing it as theirs. */
export function withdrawOffer(postingId: string, status: JobStatus): void {
  const standing = status === 'cancelled' ? 'cancelled' : 'filled';
  patch<OfferPages>(everyList, (list) => without(list, postingId));
  // This may be news of the substitute's own accept, ahead of its answer.
  if (queryClient.isMutating({ mutationKey: acceptKey(postingId) })) return;
  patchDetails(postingId, (detail) =>
    detail.standing === 'open' ? { ...detail, status, standing } : detail,
  );
}

export function claimOffer(accepted: OfferDetail): void {
  patchDetails(accepted.postingId, () => accepted);
  withdrawOffer(accepted.postingId, accepted.status);
}

/** A job's detail as the Jobs list knows it, and when the list was fetched. */
export function listedOffer(jobId: string): { detail?: OfferDetail; updatedAt?: number } {
  const list = queryClient.getQueryState<OfferPages>(matchingList.queryKey);
  const offer = list?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === jobId);
  return { detail: offer && asOpen(offer), updatedAt: list?.dataUpdatedAt };
}
