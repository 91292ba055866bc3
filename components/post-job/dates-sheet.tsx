import {
  datesBetween,
  planningHorizon,
  weekdayOf,
  type CalendarDate,
} from '@earlybell/domain/calendar-date';
import { postingDates } from '@earlybell/domain/contract/dispatch';
import { formatCount } from '@earlybell/domain/format';
import { earliestAssignable } from '@earlybell/domain/posting';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toggled } from '@/utils/toggled';
import { UnderlineTabs } from '@/components/ui/underline-tabs';

const FRIDAY = 5;

const modes = [
  { value: 'days', label: 'Single days' },
  { value: 'range', label: 'Weekday range' },
] as const;

const instructions = {
  days: 'Tap each day of the job.',
  first: 'Tap the first day.',
  last: 'Now tap the last day.',
  holidays: 'Tap any holidays to take them out.',
};

type DatesSheetProps = {
  today: CalendarDate;
  initial: CalendarDate[];
  onDone: (dates: CalendarDate[]) => void;
  onClose: () => void;
};

export function DatesSheet({ today, initial, onDone, onClose }: DatesSheetProps): ReactElement {
  const [dates, setDates] = useState(initial);
  const [step, setStep] = useState<keyof typeof instructions>('days');
  const problem = postingDates.safeParse(dates).error?.issues[0]?.message;

  function tapDay(date: CalendarDate): void {
    if (step === 'first') {
      setDates([date]);
      setStep('last');
    } else if (step === 'last') {
      const [from = date, to = date] = [...dates, date].sort();
      setDates(datesBetween(from, to).filter((day) => weekdayOf(day) <= FRIDAY));
      setStep('holidays');
    } else {
      setDates(toggled(dates, date).sort());
    }
  }

  return (
    <Sheet
      visible
      title="Pick dates"
      onClose={onClose}
      footer={
        <Button
          label={dates.length > 0 ? `Use ${formatCount(dates.length, 'day')}` : 'No days picked'}
          disabled={problem !== undefined}
          onPress={() => {
            onDone(dates);
            onClose();
          }}
        />
      }
    >
      <UnderlineTabs
        tabs={modes}
        value={step === 'days' ? 'days' : 'range'}
        onChange={(mode) => setStep(mode === 'days' ? 'days' : 'first')}
      />
      <Text variant="label" aria-live="polite" className="text-center">
        {dates.length > 0 && problem ? problem : instructions[step]}
      </Text>
      <MonthCalendar
        today={today}
        initialDate={initial[0]}
        minDate={earliestAssignable(today)}
        maxDate={planningHorizon(today)}
        markOf={(date) => ({ selected: dates.includes(date) })}
        onDayPress={tapDay}
      />
    </Sheet>
  );
}
