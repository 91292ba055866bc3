import type { JobRecord } from '@earlybell/domain/contract/board';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { formatName } from '@earlybell/domain/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CallButton } from '@/components/contact/call-button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useNow } from '@/hooks/device/use-now';
import { formatPunchTime } from '@/utils/punch-text';
import { formatWhen } from './job-history';

export function JobSubstitute({ job, person }: { job: JobRecord; person: Employee }): ReactElement {
  const now = useNow();
  const booking = job.history.findLast(
    ({ action }) => action === 'accepted' || action === 'assigned',
  );
  const how = booking?.action === 'assigned' ? 'Assigned' : 'Accepted';
  return (
    <RowGroup>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <ListRow
            icon="person-outline"
            title={formatName(person)}
            subtitle={job.acceptedAt ? `${how} ${formatWhen(job.acceptedAt, job, now)}` : how}
            chevron={!person.phoneE164}
            onPress={() => router.push(`/dispatch/roster/${person.id}`)}
          />
        </View>
        <CallButton person={person} look="icon" />
      </View>
      <ListRow
        icon="time-outline"
        title="Timesheet"
        subtitle={
          job.firstInAt ? `Punched in ${formatPunchTime(job.firstInAt, job)}` : 'No punches'
        }
        onPress={() => router.push(`/dispatch/timesheets/${job.id}`)}
      />
    </RowGroup>
  );
}
