import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export function BrandMark({ size = 40 }: { size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center bg-hero"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Icon name="notifications" size={size * 0.54} tone="bell" />
    </View>
  );
}

/** The mark and the name on one line, for a navy ground. */
export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <BrandMark />
      <Text variant="headline" tone="inverse">
        Earlybell
      </Text>
    </View>
  );
}
