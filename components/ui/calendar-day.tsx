import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

import { Text } from './text';
import { Touchable } from './touchable';

export type DayMark = {
  dot?: boolean;
  struck?: boolean;
  selected?: boolean;
  disabled?: boolean;
  /** What the mark means, read after the date: "Tuesday, March 9, unavailable". */
  description?: string;
};

type CalendarDayProps = DayMark & { date: string; isToday: boolean; onPress: () => void };

function toneOf({ selected, struck, isToday, disabled }: CalendarDayProps): Tone {
  if (selected) return 'inverse';
  if (struck) return 'secondary';
  if (isToday) return 'info';
  return disabled ? 'muted' : 'default';
}

export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { date, isToday, dot, struck, selected, disabled, description, onPress } = props;
  const day = moment.utc(date);
  const label = [
    day.format('dddd, MMMM D'),
    isToday && 'today',
    selected && 'selected',
    description,
  ];
  const restingWeight = disabled ? 'regular' : 'medium';
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      className="w-full rounded-field p-0.5"
    >
      <View
        className={classNames(
          'min-h-[42px] items-center justify-center rounded-field border-2',
          isToday ? 'border-action' : 'border-transparent',
          selected ? 'bg-action' : struck && 'bg-line',
        )}
      >
        <Text
          tone={toneOf(props)}
          weight={isToday || selected ? 'bold' : restingWeight}
          maxFontSizeMultiplier={1.4}
          className={classNames(
            'web:whitespace-nowrap web:text-[length:min(0.9375rem,21px)]',
            struck && 'line-through',
          )}
        >
          {day.date()}
        </Text>
        {dot && (
          <View
            className={classNames(
              'absolute bottom-0.5 h-1.5 w-1.5 rounded-full',
              selected ? 'bg-white' : 'bg-action',
            )}
          />
        )}
      </View>
    </Touchable>
  );
}
