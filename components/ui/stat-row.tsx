import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

import { Card } from './card';
import { Text } from './text';

export type Stat = { label: string; value: string | number; tone?: Tone; wide?: boolean };

function StripStat({ label, value, tone, wide }: Stat): ReactElement {
  return (
    <View
      accessible
      className={classNames('grow items-center gap-0.5', wide ? 'basis-[7rem]' : 'basis-[5rem]')}
    >
      <Text variant="overline">{label}</Text>
      <Text variant="strong" tone={tone} className="text-center">
        {value}
      </Text>
    </View>
  );
}

function HeroStat({ label, value }: Stat): ReactElement {
  return (
    <View accessible className="min-w-[4.375rem] grow max-[359px]:min-w-0">
      <Text variant="display" tone="inverse" className="max-[359px]:text-headline">
        {value}
      </Text>
      <Text variant="label" tone="onHero">
        {label}
      </Text>
    </View>
  );
}

function CardStat({ label, value, tone }: Stat): ReactElement {
  return (
    <Card className="min-w-[7rem] flex-1 gap-0.5">
      <Text variant="overline">{label}</Text>
      <Text variant="display" tone={tone}>
        {value}
      </Text>
    </Card>
  );
}

const variants = { strip: StripStat, hero: HeroStat, cards: CardStat };

type StatRowProps = { stats: readonly Stat[]; variant?: keyof typeof variants };

export function StatRow({ stats, variant = 'strip' }: StatRowProps): ReactElement {
  const Item = variants[variant];
  return (
    <View className={classNames('flex-row flex-wrap', variant === 'cards' ? 'gap-3' : 'gap-1.5')}>
      {stats.map((stat) => (
        <Item key={stat.label} {...stat} />
      ))}
    </View>
  );
}
