import moment from 'moment';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { colors } from '@/constants/theme';

import { CalendarDay, type DayMark } from './calendar-day';
import { IconButton } from './icon-button';
import { Text } from './text';

/** Dates are "YYYY-MM-DD" and months "YYYY-MM", so the phone's time zone plays no part. */
type MonthCalendarProps = {
  today: string;
  initialDate?: string;
  minDate?: string;
  maxDate?: string;
  markOf?: (date: string) => DayMark | undefined;
  onDayPress: (date: string) => void;
  onMonthChange?: (month: string) => void;
};

const gridTheme = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };

// The library memoises its days, so they take fresh marks and handlers from a context.
const RenderDayContext = createContext<(date: string) => ReactNode>(() => null);

function GridDay({ date }: { date?: DateData }): ReactNode {
  const renderDay = useContext(RenderDayContext);
  return date && renderDay(date.dateString);
}

function WeekdayNames(): ReactElement {
  return (
    <View aria-hidden className="flex-row py-2">
      {moment.weekdays().map((name) => (
        <Text key={name} variant="overline" className="flex-1 text-center">
          {name.charAt(0)}
        </Text>
      ))}
    </View>
  );
}

const monthOf = (date: string): string => date.slice(0, 7);

export function MonthCalendar({
  today,
  initialDate = today,
  minDate,
  maxDate,
  markOf,
  onDayPress,
  onMonthChange,
}: MonthCalendarProps): ReactElement {
  const [month, setMonth] = useState(monthOf(initialDate));

  function turnBy(months: number): void {
    const next = moment.utc(month).add(months, 'months').format('YYYY-MM');
    setMonth(next);
    onMonthChange?.(next);
  }

  function renderDay(date: string): ReactElement {
    const mark = markOf?.(date);
    const outOfRange = date < (minDate ?? date) || date > (maxDate ?? date);
    return (
      <CalendarDay
        {...mark}
        date={date}
        isToday={date === today}
        disabled={outOfRange || mark?.disabled}
        onPress={() => onDayPress(date)}
      />
    );
  }

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          tone="action"
          disabled={minDate !== undefined && month <= monthOf(minDate)}
          onPress={() => turnBy(-1)}
        />
        <Text variant="heading" aria-live="polite" className="flex-1 text-center">
          {moment.utc(month).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          tone="action"
          disabled={maxDate !== undefined && month >= monthOf(maxDate)}
          onPress={() => turnBy(1)}
        />
      </View>
      <View className="-mx-3">
        <RenderDayContext value={renderDay}>
          <Calendar
            initialDate={`${month}-15`}
            hideExtraDays
            theme={gridTheme}
            customHeader={WeekdayNames}
            dayComponent={GridDay}
          />
        </RenderDayContext>
      </View>
    </View>
  );
}
