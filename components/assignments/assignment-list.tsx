import { mondayOf } from '@earlybell/domain/calendar-date';
import type { Assignment } from '@earlybell/domain/contract/shapes';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import type { When } from '@earlybell/domain/contract/assignments';
import {
  refreshAssignments,
  usePastAssignments,
  useUpcomingAssignments,
  useWeeklyHours,
} from '@/hooks/api/assignments';
import { useNow } from '@/hooks/device/use-now';
import { AssignmentRow } from './assignment-row';
import { WeekHeading } from './week-totals';

const emptyStates = {
  upcoming: (
    <EmptyState
      icon="clipboard-outline"
      title="No upcoming assignments"
      message="A job that you accept shows up here, ready to punch in."
      action={{ label: 'Find a job', onPress: () => router.navigate('/jobs') }}
    />
  ),
  past: (
    <EmptyState
      icon="time-outline"
      title="No past assignments"
      message="The days that you work are kept here, with each week’s hours."
    />
  ),
};

export function AssignmentList({ when, header }: { when: When; header: ReactNode }): ReactElement {
  const now = useNow();
  const lists = { upcoming: useUpcomingAssignments(), past: usePastAssignments() };
  const weeks = useWeeklyHours().data?.weeks;
  const items = when === 'past' ? lists.past.items : (lists.upcoming.data ?? []);

  function renderItem(assignment: Assignment, index: number): ReactElement {
    const monday = mondayOf(assignment.job.date);
    const above = items[index - 1];
    const startsWeek = when === 'past' && (!above || mondayOf(above.job.date) !== monday);
    return (
      <View>
        {startsWeek && <WeekHeading monday={monday} weeks={weeks} />}
        <AssignmentRow assignment={assignment} now={now} />
      </View>
    );
  }

  return (
    <PagedList
      query={{ ...lists[when], refetch: refreshAssignments }}
      items={items}
      keyOf={({ job }) => job.id}
      renderItem={renderItem}
      header={header}
      empty={emptyStates[when]}
    />
  );
}
