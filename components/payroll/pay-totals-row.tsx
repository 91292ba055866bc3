import type { PayTotals } from '@earlybell/domain/contract/payroll';
import { formatCount, formatDuration } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';

export function PayTotalsRow({ totals }: { totals: PayTotals }): ReactElement {
  const { people, timesheets, minutes, adjustments } = totals;
  return (
    <>
      <StatRow
        stats={[
          { label: 'People', value: people.toLocaleString('en-US') },
          { label: 'Timesheets', value: timesheets.toLocaleString('en-US') },
          { label: 'Hours', value: formatDuration(minutes), wide: true },
        ]}
      />
      {adjustments > 0 && (
        <Text variant="caption" className="text-center">
          {`Includes ${formatCount(adjustments, 'adjustment')} to earlier periods`}
        </Text>
      )}
    </>
  );
}
