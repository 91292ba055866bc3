import { formatDate } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DateSheet, type DateChoice } from './date-sheet';
import { PickerField } from './picker-field';

type DateFieldProps = DateChoice & { label: string; error?: string; className?: string };

export function DateField({ label, error, className, ...choice }: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View className={className}>
      <PickerField
        label={label}
        icon="calendar-outline"
        error={error}
        chosen={choice.value ? formatDate(choice.value, 'withYear') : undefined}
        open={open}
        onOpen={() => setOpen(true)}
      />
      <DateSheet {...choice} visible={open} title={label} onClose={() => setOpen(false)} />
    </View>
  );
}
