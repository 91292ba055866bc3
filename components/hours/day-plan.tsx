import type { Job } from '@earlybell/domain/contract/shapes';
import { formatDuration } from '@earlybell/domain/format';
import { minutesBetween } from '@earlybell/domain/instant';
import { punchInOpensAt } from '@earlybell/domain/punches';
import type { ReactElement } from 'react';
import { DetailList } from '@/components/ui/detail-row';
import { formatPunchTime } from '@/utils/punch-text';

export function DayPlan({
  job,
  firstOfSeveral,
}: {
  job: Job;
  firstOfSeveral?: boolean;
}): ReactElement {
  return (
    <DetailList
      rows={[
        {
          label: firstOfSeveral ? 'Length of first day' : 'Length',
          value: formatDuration(minutesBetween(job.startsAt, job.endsAt)),
        },
        { label: 'Punch in from', value: formatPunchTime(punchInOpensAt(job), job) },
      ]}
    />
  );
}
