import type { Assignment } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { punchInOpensAt } from '@earlybell/domain/punches';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayPlan } from '@/components/hours/day-plan';
import { HoursStrip } from '@/components/hours/hours-strip';
import { PunchRow } from '@/components/hours/punch-row';
import { RowGroup } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { useOnline } from '@/hooks/device/use-online';
import { useQueuedPunches } from '@/hooks/punches/use-queued-punches';
import { HoursWrong } from './hours-wrong';

type HoursCardProps = { assignment: Assignment; now: Instant };

export function HoursCard({ assignment, now }: HoursCardProps): ReactNode {
  const { job, punches, timesheet } = assignment;
  const queuedIds = useQueuedPunches().map(({ punch }) => punch.id);
  const sent = { trailing: <Pill label="Sent" tone="success" /> };
  const queued = {
    note: useOnline() ? 'On its way to dispatch' : 'Waiting for a connection',
    trailing: <Pill label="Queued" tone="warning" />,
  };
  if (punches.length === 0 && now < punchInOpensAt(job))
    return job.status !== 'cancelled' && <DayPlan job={job} />;

  return (
    <RowGroup>
      <View role="status" className="py-3">
        <HoursStrip job={job} punches={punches} flags={timesheet.flags} />
      </View>
      {punches.map((punch) => (
        <PunchRow
          key={punch.id}
          job={job}
          punch={punch}
          {...(punch.source === 'device' && (queuedIds.includes(punch.id) ? queued : sent))}
        />
      ))}
      <HoursWrong assignment={assignment} />
    </RowGroup>
  );
}
