import { formatDate, formatNearDate } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { Board } from '@/components/board/board';
import { DayControls } from '@/components/board/day-controls';
import { DayCounts } from '@/components/board/day-counts';
import { CallAroundSheet } from '@/components/dispatch-job/call-around-sheet';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Screen } from '@/components/ui/screen';
import { useDaySummary } from '@/hooks/api/board';
import { useDeviceToday } from '@/hooks/device/use-now';
import { useDateParam } from '@/hooks/use-date-param';

export default function HomeScreen(): ReactElement {
  const today = useDeviceToday();
  const [date, setDate] = useDateParam();
  const summary = useDaySummary(date);
  const [urgentJobId, setUrgentJobId] = useState<string>();
  return (
    <Screen
      eyebrow={formatDate(date, 'long')}
      title={formatNearDate(date, today, 'monthDay')}
      actions={<DayControls date={date} onChange={setDate} />}
      hero={<DayCounts summary={summary.data} />}
      banner={<OfflineBanner updatedAt={summary.dataUpdatedAt} />}
      scroll={false}
    >
      <Board key={date} date={date} summary={summary} onCallAround={setUrgentJobId} />
      {urgentJobId && (
        <CallAroundSheet jobId={urgentJobId} onClose={() => setUrgentJobId(undefined)} />
      )}
    </Screen>
  );
}
