import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { toneColors, type Tone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const variants = {
  primary: { className: 'bg-action hover:bg-action-strong', tone: 'inverse' },
  secondary: { className: 'border border-line-strong bg-card hover:bg-info-tint', tone: 'info' },
  danger: { className: 'border border-line-strong bg-card hover:bg-danger-tint', tone: 'danger' },
  dangerFilled: { className: 'bg-danger', tone: 'inverse' },
  link: { className: 'min-w-touch', tone: 'action' },
} satisfies Record<string, { className: string; tone: Tone }>;

export type Action = { label: string; onPress: () => void; busy?: boolean };

type ButtonProps = Action & {
  variant?: keyof typeof variants;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  /** Tells apart buttons that show the same label, such as one Approve in each row. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy = false,
  disabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const look = variants[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={classNames(
        'max-w-full flex-row items-center justify-center gap-2 rounded-button',
        variant !== 'link' && (compact ? 'px-3 py-2' : 'px-4 py-3.5'),
        look.className,
        disabled && 'opacity-50',
        className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={toneColors[look.tone]} />}
      {!busy && icon && <Icon name={icon} size={18} tone={look.tone} />}
      <Text variant="strong" tone={look.tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
