import type { HistoryEntry, JobRecord } from '@earlybell/domain/contract/board';
import type { Job, JobAction } from '@earlybell/domain/contract/shapes';
import { formatName } from '@earlybell/domain/format';
import type { Instant } from '@earlybell/domain/instant';
import { dateAt } from '@earlybell/domain/school-time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/device/use-now';
import { formatPunchTime } from '@/utils/punch-text';

/** On the school's clock, with the date unless that is today. */
export const formatWhen = (at: Instant, { school }: Job, now: Instant): string =>
  formatPunchTime(at, { school, date: dateAt(now, school.timeZone) });

function describe({ action, actor, person }: HistoryEntry): string {
  const by = formatName(actor);
  const substitute = person && formatName(person);
  const sentences: Record<JobAction, string> = {
    posted: `Posted by ${by}`,
    accepted: `Accepted by ${by}`,
    assigned: `Assigned to ${substitute} by ${by}`,
    changed: `Changed by ${by}`,
    released: `${substitute} released by ${by}`,
    reopened: `Reopened when ${by} deactivated ${substitute}`,
    cancelled: `Cancelled by ${by}`,
  };
  return sentences[action];
}

export function JobHistory({ job }: { job: JobRecord }): ReactElement | null {
  const now = useNow();
  if (job.history.length === 0) return null;
  return (
    <>
      <SectionLabel>History</SectionLabel>
      <Card className="gap-2.5">
        {job.history.map((entry) => (
          <View key={entry.sequence} accessible>
            <Text variant="label" tone="default" weight="medium">
              {describe(entry)}
            </Text>
            <Text variant="caption">
              {[formatWhen(entry.at, job, now), entry.detail].filter(Boolean).join(' · ')}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
