import { formatName } from '@earlybell/domain/format';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { EditHoursSheet } from '@/components/timesheets/edit-hours-sheet';
import { PunchRecord } from '@/components/timesheets/punch-record';
import { TimesheetActions } from '@/components/timesheets/timesheet-actions';
import {
  TimesheetHero,
  TimesheetLinks,
  TimesheetSummary,
} from '@/components/timesheets/timesheet-summary';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useTimesheet } from '@/hooks/api/timesheets';

export default function TimesheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTimesheet(id);
  const [editing, setEditing] = useState(false);
  const { data } = query;

  return (
    <Screen
      narrow
      back="/dispatch/timesheets"
      eyebrow={data && 'Timesheet'}
      title={data ? formatName(data.job.acceptedBy) : 'Timesheet'}
      hero={data && <TimesheetHero job={data.job} />}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      footer={data && <TimesheetActions assignment={data} onEdit={() => setEditing(true)} />}
    >
      <QueryState query={query}>
        {(assignment) => (
          <>
            <TimesheetSummary assignment={assignment} />
            <PunchRecord assignment={assignment} />
            <TimesheetLinks job={assignment.job} />
            {editing && (
              <EditHoursSheet assignment={assignment} onClose={() => setEditing(false)} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
