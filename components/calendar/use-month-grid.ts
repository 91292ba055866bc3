import { planningHorizon, type CalendarDate } from '@earlybell/domain/calendar-date';
import type { Availability } from '@earlybell/domain/contract/availability';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { DayMark } from '@/components/ui/calendar-day';
import { useAvailability } from '@/hooks/api/availability';

interface MonthGrid {
  availability: UseQueryResult<Availability>;
  today: CalendarDate;
  initialDate: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  markOf: (date: CalendarDate) => DayMark;
  onMonthChange: (month: string) => void;
}

/** The month on show, with the props that draw it on a `MonthCalendar`. */
export function useMonthGrid(today: CalendarDate): MonthGrid {
  const [month, onMonthChange] = useState(today.slice(0, 'YYYY-MM'.length));
  const availability = useAvailability(month);
  const { data } = availability;

  function markOf(date: CalendarDate): DayMark {
    if (!data) return { disabled: true };
    if (data.assignedDates.includes(date)) return { dot: true, description: 'assignment' };
    return data.items.includes(date) ? { struck: true, description: 'unavailable' } : {};
  }

  return {
    availability,
    today,
    initialDate: `${month}-01`,
    minDate: today,
    maxDate: planningHorizon(today),
    markOf,
    onMonthChange,
  };
}
