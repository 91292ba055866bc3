import { addDays } from '@earlybell/domain/calendar-date';
import { formatDate, formatNearDate } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { useDeviceToday } from '@/hooks/device/use-now';
import { formatDates } from '@/utils/format-dates';
import { DatesSheet } from './dates-sheet';
import type { TypedJob } from './job-form';

export function DatesField(): ReactElement {
  const { field, fieldState } = useController<TypedJob, 'dates'>({ name: 'dates' });
  const [picking, setPicking] = useState(false);
  const today = useDeviceToday();
  const quickDates = [today, addDays(today, 1)];
  const quick = quickDates.find((date) => date === field.value.join());

  return (
    <Field label="Date" error={fieldState.error?.message}>
      <ChipGroup label="Date">
        {quickDates.map((date) => {
          const name = formatNearDate(date, today);
          return (
            <Chip
              key={date}
              role="radio"
              label={date === quick ? `${name}, ${formatDate(date, 'monthDay')}` : name}
              selected={date === quick}
              onPress={() => field.onChange([date])}
            />
          );
        })}
        <Chip
          icon="calendar-outline"
          label={quick ? 'Pick' : formatDates(field.value)}
          selected={!quick}
          onPress={() => setPicking(true)}
        />
      </ChipGroup>
      {picking && (
        <DatesSheet
          today={today}
          initial={quick ? [] : field.value}
          onDone={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
