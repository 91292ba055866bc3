import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { ReactElement } from 'react';

import { useDeviceToday } from '@/hooks/device/use-now';

import { MonthCalendar } from './month-calendar';
import { Sheet } from './sheet';

export type DateChoice = {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
};

type DateSheetProps = DateChoice & { visible: boolean; title: string; onClose: () => void };

export function DateSheet({
  value,
  onChange,
  minDate,
  maxDate,
  ...sheet
}: DateSheetProps): ReactElement {
  const today = useDeviceToday();
  return (
    <Sheet {...sheet}>
      <MonthCalendar
        today={today}
        initialDate={value ?? today}
        minDate={minDate}
        maxDate={maxDate}
        markOf={(date) => ({ selected: date === value })}
        onDayPress={(date) => {
          sheet.onClose();
          onChange(date);
        }}
      />
    </Sheet>
  );
}
