import { formatCount, formatDuration } from '@earlybell/domain/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PeriodFields, type PeriodChoice } from '@/components/timesheets/period-fields';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { useTimesheetCounts } from '@/hooks/api/timesheets';
import { FileButtons } from './file-buttons';

export function ExportCard({ period, onChange }: PeriodChoice): ReactElement {
  const counts = useTimesheetCounts(period);
  const review = (): void =>
    router.dismissTo({ pathname: '/dispatch/timesheets', params: { ...period } });

  return (
    <Card className="gap-3">
      <PeriodFields period={period} onChange={onChange} />
      <QueryState query={counts} part>
        {({ approved, approvedMinutes, pending }) => (
          <>
            <StatRow
              stats={[
                { label: 'Approved', value: formatCount(approved, 'timesheet') },
                { label: 'Hours', value: formatDuration(approvedMinutes) },
              ]}
            />
            {pending > 0 && (
              <Banner
                tone="warning"
                message={`${formatCount(pending, 'timesheet is', 'timesheets are')} still pending, and not in the file.`}
                action={{ label: 'Review', onPress: review }}
              />
            )}
            {approved > 0 ? (
              <FileButtons source={period} action="Export" />
            ) : (
              <Text tone="secondary">These days have no approved hours to export.</Text>
            )}
          </>
        )}
      </QueryState>
    </Card>
  );
}
