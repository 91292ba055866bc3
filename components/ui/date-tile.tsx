import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function DateTile({ month, day }: { month: string; day: string }): ReactElement {
  return (
    <View className="min-w-[50px] items-center justify-center rounded-field bg-info-tint p-2">
      <Text variant="overline" weight="bold" tone="info">
        {month}
      </Text>
      <Text variant="headline" tone="info">
        {day}
      </Text>
    </View>
  );
}
