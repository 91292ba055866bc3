import { DATE_FORMAT, type CalendarDate } from '@earlybell/domain/calendar-date';
import {
  availabilityRoutes,
  type Availability,
  type AvailabilityChange,
} from '@earlybell/domain/contract/availability';
import {
  useMutation,
  useMutationState,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import moment from 'moment-timezone';
import { callApi } from './client';
import { keyOfPath, queryClient, refresh } from './query-client';
import { routeQuery } from './route-hooks';

const KEY = keyOfPath(availabilityRoutes.list.path);

function withChange(
  availability: Availability,
  { dates, unavailable }: AvailabilityChange,
): Availability {
  const others = availability.items.filter((date) => !dates.includes(date));
  const marked = dates.filter((date) => unavailable && !availability.assignedDates.includes(date));
  return { ...availability, items: [...others, ...marked] };
}

/**
 * One month, as `YYYY-MM`, with the changes that are still being saved laid over it.
 * So a tap shows at once, and one that fails drops out without disturbing the others.
 */
export function useAvailability(month: string): UseQueryResult<Availability> {
  const unsaved = useMutationState({
    filters: { mutationKey: KEY, status: 'pending' },
    select: ({ state }) => availabilityRoutes.change.body.parse(state.variables),
  });
  const query = { from: `${month}-01`, to: moment.utc(month).endOf('month').format(DATE_FORMAT) };
  return useQuery({
    ...routeQuery(availabilityRoutes.list, { query }),
    select: (saved) => unsaved.reduce(withChange, saved),
  });
}

async function save(body: AvailabilityChange): Promise<CalendarDate[]> {
  const [date, ...more] = body.dates;
  if (!date || more.length > 0)
    return (await callApi(availabilityRoutes.change, { body })).assignedDates;
  await callApi(body.unavailable ? availabilityRoutes.mark : availabilityRoutes.free, {
    params: { date },
  });
  return [];
}

/** Answers with the dates that were left alone for having an assignment. */
export const useChangeAvailability = (): UseMutationResult<
  CalendarDate[],
  Error,
  AvailabilityChange
> =>
  useMutation({
    mutationKey: KEY,
    // One at a time, so that quick taps are saved in the order they were made.
    scope: { id: 'availability' },
    mutationFn: save,
    onSuccess: (_assigned, change) =>
      void queryClient.setQueriesData<Availability>(
        { queryKey: KEY },
        (saved) => saved && withChange(saved, change),
      ),
    onSettled: () => void refresh('/unavailable', '/jobs'),
  });
