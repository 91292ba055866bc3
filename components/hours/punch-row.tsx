import type { Job, Punch } from '@earlybell/domain/contract/shapes';
import { milesFromSchool } from '@earlybell/domain/flags';
import { formatMiles } from '@earlybell/domain/format';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { formatPunchTime } from '@/utils/punch-text';

// A campus, and the error of a phone's position indoors.
const AT_SCHOOL_MILES = 0.2;

function describeOrigin(punch: Punch, { school }: Job): string {
  if (punch.source === 'dispatcher_edit') return 'Entered by dispatch';
  if (punch.arrivedAfterEdit) return 'Arrived after dispatch’s edit';
  const miles = milesFromSchool(punch, school);
  if (miles === null) return punch.lat === null ? 'No location' : 'Location saved';
  return miles <= AT_SCHOOL_MILES ? 'At the school' : `${formatMiles(miles)} from the school`;
}

type PunchRowProps = {
  job: Job;
  punch: Punch;
  /** Takes the place of where the punch was made. */
  note?: string;
  /** Shown beside a punch that counts. */
  trailing?: ReactNode;
};

export function PunchRow({ job, punch, note, trailing }: PunchRowProps): ReactElement {
  return (
    <ListRow
      icon={punch.type === 'in' ? 'log-in-outline' : 'log-out-outline'}
      title={`${punch.type === 'in' ? 'In' : 'Out'} · ${formatPunchTime(punch.at, job)}`}
      subtitle={note ?? describeOrigin(punch, job)}
      trailing={punch.counted ? trailing : <Pill label="Not counted" />}
    />
  );
}
