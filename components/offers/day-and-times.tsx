import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

type DayAndTimesProps = Pick<ComponentProps<typeof Text>, 'variant' | 'tone'> & {
  day: string;
  times: string;
};

/** On a narrow phone the times move to the next line whole, and leave no lone "PM" there. */
export function DayAndTimes({ day, times, ...look }: DayAndTimesProps): ReactElement {
  return (
    <View className="flex-row flex-wrap">
      <Text {...look}>{`${day} · `}</Text>
      <Text {...look}>{times}</Text>
    </View>
  );
}
