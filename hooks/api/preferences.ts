import { preferenceRoutes, type Preferences } from '@earlybell/domain/contract/preferences';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { queryClient, refresh } from './query-client';
import { routeQuery, type RouteMutation } from './route-hooks';

const preferencesQuery = routeQuery(preferenceRoutes.read, {});

const saving = {
  // One at a time, so that quick taps are saved in the order they were made.
  scope: { id: 'preferences' },
  async onSuccess(saved: Preferences): Promise<void> {
    await queryClient.cancelQueries(preferencesQuery);
    // Nothing is cached after a sign-out, and a late answer must not reach the next person.
    queryClient.setQueryData<Preferences>(preferencesQuery.queryKey, (cached) => cached && saved);
    void refresh('/jobs', '/unavailable');
  },
  // The save may have gone through with only its reply lost.
  onError: () => void refresh('/preferences'),
};

export const usePreferences = (): UseQueryResult<Preferences> => useQuery(preferencesQuery);

export const useSavePreferences = (): RouteMutation<typeof preferenceRoutes.save> =>
  useMutation({ ...saving, mutationFn: (input) => callApi(preferenceRoutes.save, input) });

/** Saves only the fields that it is given. */
export const useChangePreferences = (): RouteMutation<typeof preferenceRoutes.change> =>
  useMutation({ ...saving, mutationFn: (input) => callApi(preferenceRoutes.change, input) });
