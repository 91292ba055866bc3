import type { Preferences } from '@earlybell/domain/contract/preferences';
import { formatTime } from '@earlybell/domain/format';
import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/list-row';
import { SelectField } from '@/components/ui/select-field';

type Hours = Preferences['quietHours'];
type QuietHoursProps = { value: Hours; error?: string; onChange: (hours: Hours) => void };

const OVERNIGHT = { from: '22:00', until: '05:00' };

const halfHoursFrom = (hour: number): { value: string; label: string }[] =>
  Array.from({ length: 48 }, (_, step) => {
    const value = moment
      .utc(0)
      .add(hour * 60 + step * 30, 'minutes')
      .format('HH:mm');
    return { value, label: formatTime(value) };
  });

// Each list starts near the times that people choose.
const ends = [
  { end: 'from', label: 'From', options: halfHoursFrom(19) },
  { end: 'until', label: 'Until', options: halfHoursFrom(4) },
] as const;

export function QuietHours({ value, error, onChange }: QuietHoursProps): ReactElement {
  return (
    <RowGroup>
      <SwitchRow
        icon="moon-outline"
        title="Quiet hours"
        subtitle="Hold job alerts by text and push"
        value={value !== null}
        onChange={(on) => onChange(on ? OVERNIGHT : null)}
      />
      {value && (
        <Field
          className="py-3"
          error={error}
          hint="Afterwards you hear of the jobs that are still open. Changes to your assignments are never held."
        >
          <View className="flex-row flex-wrap gap-2.5">
            {ends.map(({ end, ...list }) => (
              <SelectField
                key={end}
                {...list}
                value={value[end]}
                placeholder={formatTime(value[end])}
                className="grow basis-[7rem]"
                onChange={(time) => onChange({ ...value, [end]: time })}
              />
            ))}
          </View>
        </Field>
      )}
    </RowGroup>
  );
}
