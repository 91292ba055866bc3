import type { PayPeriod } from '@earlybell/domain/contract/payroll';
import { formatDate, formatTimeAt } from '@earlybell/domain/format';
import { dateAt } from '@earlybell/domain/school-time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { deviceZone } from '@/utils/job-text';
import { FileButtons } from './file-buttons';
import { PayTotalsRow } from './pay-totals-row';

export function PayPeriodCard({ payPeriod }: { payPeriod: PayPeriod }): ReactElement {
  const { id, number, endDate, closedAt } = payPeriod;
  const zone = deviceZone();
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="strong">{`Period ${number} · up to ${formatDate(endDate, 'withYear')}`}</Text>
        <Text variant="caption">
          {`Closed ${formatDate(dateAt(closedAt, zone))} at ${formatTimeAt(closedAt, zone)}`}
        </Text>
      </View>
      <Divider />
      <PayTotalsRow totals={payPeriod} />
      <FileButtons source={{ id }} action={`Download period ${number}`} />
    </Card>
  );
}
