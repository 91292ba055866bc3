import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type FactsProps = Pick<ComponentProps<typeof Text>, 'variant' | 'tone'> & { facts: string[] };

/** Facts with a dot between each two. One that does not fit moves down whole, leaving no lone "PM". */
export function Facts({ facts: [first, ...others], ...look }: FactsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-[0.65rem] overflow-hidden">
      <Text {...look}>{first}</Text>
      {others.map((fact, index) => (
        <View key={index} className="max-w-full">
          {/* The dot hangs in the gap, so it is cut off when its fact starts a line. */}
          <Text {...look} className="absolute right-full w-[0.65rem] text-center">
            ·
          </Text>
          <Text {...look}>{fact}</Text>
        </View>
      ))}
    </View>
  );
}
