import { useContext, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { toneColors, type Tone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

import { Icon, type IconName } from './icon';
import { OnNavyContext } from './layout-context';
import { Touchable } from './touchable';

const variants = {
  onNavy: { className: 'rounded-full bg-white/15 hover:bg-white/25', tone: 'inverse' },
  tinted: { className: 'rounded-full bg-action-tint hover:bg-info-line', tone: 'info' },
  outlined: {
    className: 'rounded-button border border-line-strong bg-card hover:bg-info-tint',
    tone: 'info',
  },
  plain: { className: 'rounded-full hover:bg-ink/5', tone: 'muted' },
} satisfies Record<string, { className: string; tone: Tone }>;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Left out, it suits its ground: `onNavy` in a navy header and `outlined` elsewhere. */
  variant?: keyof typeof variants;
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  tone,
  busy = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  const onNavy = useContext(OnNavyContext);
  const look = variants[variant ?? (onNavy ? 'onNavy' : 'outlined')];
  const iconTone = tone ?? look.tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={classNames(
        'h-touch w-touch items-center justify-center',
        look.className,
        disabled && 'opacity-40',
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={toneColors[iconTone]} />
      ) : (
        <Icon name={icon} tone={iconTone} />
      )}
    </Touchable>
  );
}
