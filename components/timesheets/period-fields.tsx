import type { Period } from '@earlybell/domain/period';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateField } from '@/components/ui/date-field';

export type PeriodChoice = { period: Period; onChange: (period: Period) => void };

/** Moving one end past the other takes the other along. */
export function PeriodFields({ period: { from, to }, onChange }: PeriodChoice): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <DateField
        label="First day"
        value={from}
        onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
        className="shrink grow basis-[12rem]"
      />
      <DateField
        label="Last day"
        value={to}
        onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
        className="shrink grow basis-[12rem]"
      />
    </View>
  );
}
