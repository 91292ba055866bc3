import { assignedRefusal } from '@earlybell/domain/availability';
import { planningHorizon, type CalendarDate } from '@earlybell/domain/calendar-date';
import type { Availability } from '@earlybell/domain/contract/availability';
import { formatDate } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/offline/offline-banner';
import type { DayMark } from '@/components/ui/calendar-day';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useAvailability, useChangeAvailability } from '@/hooks/api/availability';
import { hapticTick } from '@/utils/haptics';

function markOf(date: CalendarDate, availability?: Availability): DayMark {
  if (!availability) return { disabled: true };
  if (availability.assignedDates.includes(date)) return { dot: true, description: 'assignment' };
  return availability.items.includes(date) ? { struck: true, description: 'unavailable' } : {};
}

function Legend(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap items-center justify-center gap-2">
      <View className="h-2 w-2 rounded-full bg-action" />
      <Text variant="caption" className="mr-3">
        Assignment
      </Text>
      <View className="h-3.5 w-3.5 rounded bg-line" />
      <Text variant="caption">Unavailable</Text>
    </View>
  );
}

export function AvailabilityMonth({ today }: { today: CalendarDate }): ReactElement {
  const [month, setMonth] = useState(today.slice(0, 'YYYY-MM'.length));
  const availability = useAvailability(month);
  const change = useChangeAvailability();
  const toast = useToast();

  function toggle(date: CalendarDate): void {
    const { dot, struck } = markOf(date, availability.data);
    if (dot) return toast.error(assignedRefusal(date).message);
    hapticTick();
    change
      .mutateAsync({ dates: [date], unavailable: !struck })
      .catch((error: Error) => toast.error(`${formatDate(date)} was not saved. ${error.message}`));
  }

  return (
    <>
      <OfflineBanner updatedAt={availability.dataUpdatedAt} message="Reconnect to change dates." />
      <Card className="gap-2.5 pt-1.5">
        <MonthCalendar
          today={today}
          minDate={today}
          maxDate={planningHorizon(today)}
          markOf={(date) => markOf(date, availability.data)}
          onDayPress={toggle}
          onMonthChange={setMonth}
        />
        <Divider />
        <QueryState
          query={availability}
          skeleton={
            <Text variant="caption" className="text-center">
              Loading this month…
            </Text>
          }
        >
          {() => <Legend />}
        </QueryState>
      </Card>
    </>
  );
}
