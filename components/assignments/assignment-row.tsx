import type { Assignment } from '@earlybell/domain/contract/shapes';
import { formatDate, formatDuration } from '@earlybell/domain/format';
import type { Instant } from '@earlybell/domain/instant';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { DateTile } from '@/components/ui/date-tile';
import { Facts } from '@/components/ui/facts';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useQueuedPunches, withQueuedPunches } from '@/hooks/punches/use-queued-punches';
import { formatJobDay, formatJobTimes } from '@/utils/job-text';
import { AssignmentStatus } from './assignment-status';

type AssignmentRowProps = { assignment: Assignment; now: Instant };

export function AssignmentRow({ assignment: sent, now }: AssignmentRowProps): ReactElement {
  const assignment = withQueuedPunches(sent, useQueuedPunches());
  const { job, timesheet } = assignment;
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => router.navigate(`/assignments/${job.id}`)}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-3">
        <DateTile month={formatDate(job.date, 'month')} day={formatDate(job.date, 'day')} />
        <View className="shrink grow basis-[8rem] gap-0.5">
          <Text variant="strong">{job.school.name}</Text>
          <Facts
            variant="caption"
            facts={[formatJobDay(job, now, 'weekday'), formatJobTimes(job)]}
          />
          <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AssignmentStatus assignment={assignment} now={now} />
            {assignment !== sent && <Pill label="Queued" tone="warning" />}
            {timesheet.minutesWorked > 0 && (
              <Text variant="label" weight="semibold">
                {formatDuration(timesheet.minutesWorked)}
              </Text>
            )}
          </View>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
