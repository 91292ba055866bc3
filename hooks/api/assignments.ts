import {
  assignmentRoutes,
  type WeeklyHours,
  type When,
} from '@earlybell/domain/contract/assignments';
import type { Assignment, DispatchAssignment, Page } from '@earlybell/domain/contract/shapes';
import { limits } from '@earlybell/domain/limits';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Query } from '@/components/ui/query-state';
import { callApi } from './client';
import { keyOfPath, queryClient, refresh } from './query-client';
import { routeQuery, useRoutePages, type PagedQuery, type RouteMutation } from './route-hooks';

const { list, weeks, detail, dispute, dismissCancellations, ofPerson } = assignmentRoutes;

const upcomingKey = [...keyOfPath(list.path), 'upcoming'];

type Fetching = { enabled?: boolean; staleTime?: number };

/** Every page, so that each upcoming assignment opens with no connection. */
async function fetchUpcoming(cursor?: string): Promise<Assignment[]> {
  const { items, nextCursor }: Page<Assignment> = await callApi(list, {
    query: { when: 'upcoming', limit: limits.pageMost, cursor },
  });
  return nextCursor ? [...items, ...(await fetchUpcoming(nextCursor))] : items;
}

export const useUpcomingAssignments = (fetching?: Fetching): UseQueryResult<Assignment[]> =>
  useQuery({ queryKey: upcomingKey, queryFn: () => fetchUpcoming(), ...fetching });

export const usePastAssignments = (fetching?: Fetching): PagedQuery<Assignment> =>
  useRoutePages(list, { query: { when: 'past' } }, fetching);

export const useWeeklyHours = (fetching?: Fetching): UseQueryResult<WeeklyHours> =>
  useQuery({ ...routeQuery(weeks, {}), ...fetching });

export const usePersonAssignments = (
  personId: string,
  when: When,
): PagedQuery<DispatchAssignment> =>
  useRoutePages(ofPerson, { params: { id: personId }, query: { when } });

/** The freshest copy on the phone, whether it came alone or in a list. */
export function useAssignment(jobId: string): Query<Assignment> {
  const alone = useQuery(routeQuery(detail, { params: { jobId } }));
  const upcoming = useUpcomingAssignments({ enabled: false });
  const past = usePastAssignments({ enabled: false });
  const isThisOne = ({ job }: Assignment): boolean => job.id === jobId;
  const freshest = [
    { copy: alone.data, at: alone.dataUpdatedAt },
    { copy: upcoming.data?.find(isThisOne), at: upcoming.dataUpdatedAt },
    { copy: past.items.find(isThisOne), at: past.dataUpdatedAt },
  ]
    .sort((a, b) => b.at - a.at)
    .find(({ copy }) => copy);
  return { ...alone, data: freshest?.copy };
}

export const refreshAssignments = (): Promise<void> => refresh(list.path);

async function changeUpcoming(change: (assignment: Assignment) => Assignment): Promise<void> {
  // An answer already on its way would put the old state back.
  await queryClient.cancelQueries({ queryKey: keyOfPath(list.path) });
  queryClient.setQueryData<Assignment[]>(upcomingKey, (upcoming) => upcoming?.map(change));
  void refreshAssignments();
}

/** Shows what the server answered to a change, even if the connection drops right after. */
export async function rememberAssignment(changed: Assignment): Promise<void> {
  const jobId = changed.job.id;
  await changeUpcoming((listed) => (listed.job.id === jobId ? changed : listed));
  queryClient.setQueryData(routeQuery(detail, { params: { jobId } }).queryKey, changed);
}

export const useDisputeHours = (): RouteMutation<typeof dispute> =>
  useMutation({ mutationFn: (input) => callApi(dispute, input), onSuccess: rememberAssignment });

export const useDismissCancellations = (): RouteMutation<typeof dismissCancellations> =>
  useMutation({
    mutationFn: (input) => callApi(dismissCancellations, input),
    onSuccess: (_answer, { body }) =>
      changeUpcoming((listed) =>
        body.jobIds.includes(listed.job.id)
          ? { ...listed, job: { ...listed.job, cancellationSeen: true } }
          : listed,
      ),
  });
