import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classNames } from '@/utils/class-names';
import { hapticTick } from '@/utils/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `checkbox` for pick-many, `radio` for pick-one, `button` for a chip that opens something. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  disabled,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const tone = selected ? 'info' : 'secondary';
  const shownIcon = role === 'checkbox' && selected ? (icon ?? 'checkmark') : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        hapticTick();
        onPress();
      }}
      className={classNames(
        'min-w-touch max-w-full shrink flex-row items-center justify-center gap-1.5 rounded-bar border px-3.5 py-1.5',
        selected
          ? 'border-action-line bg-action-tint'
          : 'border-line-strong bg-card hover:bg-sheet',
        disabled && 'opacity-50',
      )}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
      <Text
        variant="label"
        tone={tone}
        weight={selected ? 'semibold' : 'medium'}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}

type ChipGroupProps = { label: string; role?: 'group' | 'radiogroup'; children: ReactNode };

export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
