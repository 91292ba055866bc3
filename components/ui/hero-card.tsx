import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Facts } from './facts';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type HeroCardProps = {
  overline?: string | string[];
  title?: string;
  subtitle?: string | string[];
  children?: ReactNode;
  onPress?: () => void;
};

const surface = 'flex-row items-center gap-2 overflow-hidden rounded-hero bg-hero p-4';

export function HeroCard({
  overline,
  title,
  subtitle,
  children,
  onPress,
}: HeroCardProps): ReactElement {
  const content = (
    <>
      <View className="absolute -right-9 -top-16 h-[150px] w-[150px] rounded-full bg-white/[0.07]" />
      <View className="absolute -bottom-14 right-16 h-24 w-24 rounded-full bg-white/[0.07]" />
      <View className="flex-1 gap-0.5">
        {overline ? <Facts variant="overline" tone="onHero" facts={[overline].flat()} /> : null}
        {title ? (
          <Text variant="headline" tone="inverse">
            {title}
          </Text>
        ) : null}
        {subtitle ? <Facts variant="label" tone="onHero" facts={[subtitle].flat()} /> : null}
        {children}
      </View>
    </>
  );
  if (!onPress) return <View className={surface}>{content}</View>;
  return (
    <Touchable onPress={onPress} className={surface}>
      {content}
      <Icon name="chevron-forward" tone="onHero" />
    </Touchable>
  );
}
