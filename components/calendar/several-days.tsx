import { datesBetween, type CalendarDate } from '@earlybell/domain/calendar-date';
import { formatCount, formatDate } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useChangeAvailability } from '@/hooks/api/availability';
import { formatSomeDates } from '@/utils/offer-text';
import { useMonthGrid } from './use-month-grid';

function describeEnds([first, last]: CalendarDate[]): string {
  if (!first) return 'Tap the first day.';
  if (!last) return `From ${formatDate(first)}. Now tap the last day.`;
  return `${formatDate(first)} – ${formatDate(last)}`;
}

function describeOutcome(asked: number, unavailable: boolean, assigned: CalendarDate[]): string {
  const done = `${formatCount(asked - assigned.length, 'day')} marked ${unavailable ? 'unavailable' : 'available'}.`;
  return assigned.length > 0
    ? `${done} You are still assigned on ${formatSomeDates(assigned)}.`
    : done;
}

export function SeveralDays({ today }: { today: CalendarDate }): ReactElement {
  const [open, setOpen] = useState(false);
  const [ends, setEnds] = useState<CalendarDate[]>([]);
  const { availability, ...grid } = useMonthGrid(today);
  const change = useChangeAvailability();
  const toast = useToast();
  const dates = ends[0] ? datesBetween(ends[0], ends[1] ?? ends[0]) : [];

  function begin(): void {
    change.reset();
    setEnds([]);
    setOpen(true);
  }

  const markButton = (label: string, unavailable: boolean): ReactElement => (
    <Button
      label={label}
      variant={unavailable ? 'primary' : 'secondary'}
      compact
      className="grow"
      disabled={dates.length === 0}
      busy={change.isPending && change.variables.unavailable === unavailable}
      onPress={() =>
        change.mutate(
          { dates, unavailable },
          {
            onSuccess: (assigned) => {
              setOpen(false);
              toast.show(describeOutcome(dates.length, unavailable, assigned));
            },
          },
        )
      }
    />
  );

  return (
    <>
      <Button
        label="Mark several days"
        icon="airplane-outline"
        variant="secondary"
        compact
        onPress={begin}
      />
      <Sheet
        visible={open}
        title="Mark several days"
        onClose={() => setOpen(change.isPending)}
        footer={
          <>
            {change.error && <Banner tone="danger" message={change.error.message} />}
            <View className="flex-row flex-wrap gap-2.5">
              {markButton('Mark unavailable', true)}
              {markButton('Mark available', false)}
            </View>
          </>
        }
      >
        <Text tone="secondary" aria-live="polite">
          {describeEnds(ends)}
        </Text>
        <MonthCalendar
          {...grid}
          markOf={(date) => ({
            ...(availability.data && grid.markOf(date)),
            selected: dates.includes(date),
          })}
          onDayPress={(date) => setEnds(ends.length === 1 ? [...ends, date].sort() : [date])}
        />
      </Sheet>
    </>
  );
}
