import type { Assignment } from '@earlybell/domain/contract/shapes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HoursStrip } from '@/components/hours/hours-strip';
import { PunchRow } from '@/components/hours/punch-row';
import { RowGroup } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { useOnline } from '@/hooks/device/use-online';
import { useQueuedPunches } from '@/hooks/punches/use-queued-punches';

export function HoursCard({ assignment }: { assignment: Assignment }): ReactElement {
  const { job, punches, timesheet } = assignment;
  const queuedIds = useQueuedPunches().map(({ punch }) => punch.id);
  const sent = { trailing: <Pill label="Sent" tone="success" /> };
  const queued = {
    note: useOnline() ? 'On its way to dispatch' : 'Waiting for a connection',
    trailing: <Pill label="Queued" tone="warning" />,
  };
  return (
    <RowGroup>
      <View className="py-3">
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
    </RowGroup>
  );
}
