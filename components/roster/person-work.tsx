import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import { formatDate, formatDuration } from '@earlybell/domain/format';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { usePersonAssignments } from '@/hooks/api/assignments';
import { formatJobTimes } from '@/utils/job-text';

const ROWS_AT_A_TIME = 5;

const sections = {
  upcoming: {
    label: 'Upcoming assignments',
    none: 'Nothing is booked.',
    opens: '/dispatch/jobs',
    describe: ({ job }: DispatchAssignment) => formatJobTimes(job),
  },
  past: {
    label: 'Recent hours',
    none: 'No hours yet.',
    opens: '/dispatch/timesheets',
    describe: ({ timesheet }: DispatchAssignment) =>
      `${formatDuration(timesheet.minutesWorked)}, ${timesheet.status}`,
  },
} as const;

type PersonWorkProps = { personId: string; when: keyof typeof sections };

export function PersonWork({ personId, when }: PersonWorkProps): ReactElement {
  const { label, none, opens, describe } = sections[when];
  const assignments = usePersonAssignments(personId, when);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const { items, hasNextPage } = assignments;

  function showMore(): void {
    setShown(shown + ROWS_AT_A_TIME);
    if (hasNextPage && shown + ROWS_AT_A_TIME > items.length) void assignments.fetchNextPage();
  }

  const rows = items.slice(0, shown).map((assignment) => {
    const { job, punches } = assignment;
    const calledOff = job.status === 'cancelled' && punches.length === 0;
    return (
      <ListRow
        key={job.id}
        title={job.school.name}
        subtitle={`${formatDate(job.date)} · ${calledOff ? 'Cancelled' : describe(assignment)}`}
        onPress={() => router.push(`${opens}/${job.id}`)}
      />
    );
  });

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <QueryState query={assignments} part>
        {() =>
          rows.length === 0 ? (
            <Card>
              <Text variant="label">{none}</Text>
            </Card>
          ) : (
            <RowGroup>
              {rows}
              {(items.length > shown || hasNextPage) && (
                <Button
                  variant="link"
                  label="Show more"
                  busy={assignments.isFetchingNextPage}
                  onPress={showMore}
                />
              )}
            </RowGroup>
          )
        }
      </QueryState>
    </>
  );
}
