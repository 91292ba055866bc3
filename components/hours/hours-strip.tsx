import type { Flag, Job } from '@earlybell/domain/contract/shapes';
import { formatDuration } from '@earlybell/domain/format';
import { minutesOf, pairsOf, type TimedPunch } from '@earlybell/domain/hours';
import type { Instant } from '@earlybell/domain/instant';
import type { ReactElement } from 'react';
import { StatRow } from '@/components/ui/stat-row';
import { formatPunchTime } from '@/utils/punch-text';

const NONE = '–';

type HoursStripProps = { job: Job; punches: readonly TimedPunch[]; flags?: readonly Flag[] };

/** The day's first punch-in, last punch-out and total. */
export function HoursStrip({ job, punches, flags = [] }: HoursStripProps): ReactElement {
  const pairs = pairsOf(punches);
  const time = (at?: Instant | null): string => (at ? formatPunchTime(at, job) : NONE);
  return (
    <StatRow
      stats={[
        { label: 'In', value: time(pairs[0]?.in) },
        flags.includes('missing_punch_out')
          ? { label: 'Out', value: 'Missing', tone: 'danger' }
          : { label: 'Out', value: time(pairs.at(-1)?.out) },
        { label: 'Total', value: pairs[0]?.out ? formatDuration(minutesOf(pairs)) : NONE },
      ]}
    />
  );
}
