import { assignedRefusal } from '@earlybell/domain/availability';
import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { formatDate } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useChangeAvailability } from '@/hooks/api/availability';
import { hapticTick } from '@/utils/haptics';
import { useMonthGrid } from './use-month-grid';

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
  const { availability, ...grid } = useMonthGrid(today);
  const change = useChangeAvailability();
  const toast = useToast();

  function toggle(date: CalendarDate): void {
    const { dot, struck } = grid.markOf(date);
    if (dot) return toast.error(assignedRefusal(date).message);
    hapticTick();
    change
      .mutateAsync({ dates: [date], unavailable: !struck })
      .catch((error: Error) => toast.error(`${formatDate(date)} was not saved. ${error.message}`));
  }

  return (
    <Card className="gap-2.5 pt-1.5">
      <MonthCalendar {...grid} onDayPress={toggle} />
      <Divider />
      <QueryState
        query={availability}
        part
        skeleton={
          <Text variant="caption" className="text-center">
            Loading this month…
          </Text>
        }
      >
        {() => <Legend />}
      </QueryState>
    </Card>
  );
}
