import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type FactsProps = Pick<ComponentProps<typeof Text>, 'variant' | 'tone'> & { facts: string[] };

/** Facts with a dot between each two. One that does not fit moves down whole, leaving no lone "PM". */
export function Facts({ facts, ...look }: FactsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap">
      {facts.map((fact, index) => (
        <Text key={index} {...look}>
          {index < facts.length - 1 ? `${fact} · ` : fact}
        </Text>
      ))}
    </View>
  );
}
