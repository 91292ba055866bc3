import { distanceRange } from '@earlybell/domain/contract/preferences';
import { formatCount } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';

type DistanceChoiceProps = { value: number; onChange: (miles: number) => void };

export function DistanceChoice({ value, onChange }: DistanceChoiceProps): ReactElement {
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">Maximum distance</Text>
        <Text variant="strong" tone="info">{`${value} mi`}</Text>
      </View>
      <Slider
        {...distanceRange}
        label="Maximum distance"
        value={value}
        valueText={formatCount(value, 'mile')}
        onChange={onChange}
      />
    </Card>
  );
}
