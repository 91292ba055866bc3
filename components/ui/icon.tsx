import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { toneColors, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type WithoutOutline<Name> = Name extends `${infer Filled}-outline` ? Filled : never;

/** A filled icon with an outline twin, for a destination that is current or not. */
export type NavigationIconName = WithoutOutline<IconName>;

type IconProps = { name: IconName; size?: number; tone?: Tone };

export function Icon({ name, size = 20, tone = 'secondary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={toneColors[tone]} aria-hidden />;
}
