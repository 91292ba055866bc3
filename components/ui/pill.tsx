import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StatusTone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

import { statusSurfaces } from './status-surfaces';
import { Text } from './text';

type PillProps = { label: string; tone?: StatusTone };

export function Pill({ label, tone = 'neutral' }: PillProps): ReactElement {
  // The outer row stops a column from stretching the pill.
  return (
    <View className="max-w-full flex-row items-center">
      <View className={classNames('shrink rounded-card border px-2 py-0.5', statusSurfaces[tone])}>
        <Text variant="overline" weight="bold" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
