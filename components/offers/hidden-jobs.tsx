import type { MissingJobs } from '@earlybell/domain/contract/offers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { describeHidden } from '@/utils/offer-text';
import { useRemedies } from './use-remedies';

export function HiddenJobs({ missing }: { missing: MissingJobs }): ReactNode {
  const remedies = useRemedies(missing);
  const hidden = describeHidden(missing, 'your');
  if (hidden.length === 0) return null;
  return (
    <View className="px-1 pt-2">
      <Text variant="overline" headingLevel={2}>
        Why am I not seeing jobs?
      </Text>
      {hidden.map(({ filter, line }) => (
        <View key={filter} className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="label" className="shrink grow basis-[8rem]">
            {line}
          </Text>
          <Button variant="link" {...remedies[filter]} />
        </View>
      ))}
    </View>
  );
}
