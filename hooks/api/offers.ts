import { offerRoutes, type MissingJobs, type OfferDetail } from '@earlybell/domain/contract/offers';
import type { Offer } from '@earlybell/domain/contract/shapes';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { acceptKey, claimOffer, listedOffer } from './offer-cache';
import { refresh } from './query-client';
import { routeQuery, useRoutePages, type PagedQuery, type RouteMutation } from './route-hooks';

export const useOffers = (query: { onUnavailableDates?: true } = {}): PagedQuery<Offer> =>
  useRoutePages(offerRoutes.list, { query });

/** Starts from the list's row, so the job opens at once, and offline too. */
export const useOffer = (id: string): UseQueryResult<OfferDetail> =>
  useQuery({
    ...routeQuery(offerRoutes.detail, { params: { id } }),
    initialData: () => listedOffer(id).detail,
    initialDataUpdatedAt: () => listedOffer(id).updatedAt,
  });

export const useAcceptJob = (postingId: string): RouteMutation<typeof offerRoutes.accept> =>
  useMutation({
    mutationKey: acceptKey(postingId),
    mutationFn: (input) => callApi(offerRoutes.accept, input),
    onSuccess: claimOffer,
    onSettled: () => void refresh('/jobs', '/assignments', '/unavailable'),
  });

export const useMissingJobs = ({ enabled }: { enabled: boolean }): UseQueryResult<MissingJobs> =>
  useQuery({ ...routeQuery(offerRoutes.missing, {}), enabled });

export const useMissingJobsOf = (personId: string): UseQueryResult<MissingJobs> =>
  useQuery(routeQuery(offerRoutes.missingFor, { params: { id: personId } }));
