import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classNames } from '@/utils/class-names';
import { hapticTick } from '@/utils/haptics';

import { Facts } from './facts';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const row = 'flex-row items-center gap-3 py-3';

type RowLabelProps = {
  title: string;
  subtitle?: string | string[];
  icon?: IconName;
  danger?: boolean;
};

function RowLabel({ title, subtitle, icon, danger }: RowLabelProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'action'} />}
      <View className="min-h-7 flex-1 justify-center">
        <Text variant="strong" tone={danger ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? <Facts variant="caption" facts={[subtitle].flat()} /> : null}
      </View>
    </>
  );
}

type ListRowProps = RowLabelProps & {
  onPress?: () => void;
  trailing?: ReactNode;
  chevron?: boolean;
  disabled?: boolean;
};

export function ListRow({
  onPress,
  trailing,
  chevron = true,
  disabled,
  ...label
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={row}>
        <RowLabel {...label} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      className={classNames(row, disabled && 'opacity-50')}
    >
      <RowLabel {...label} />
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

type SwitchRowProps = Pick<RowLabelProps, 'title' | 'icon'> & {
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...label }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label.title}
      accessibilityHint={label.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        hapticTick();
        onChange(!value);
      }}
      className={row}
    >
      <RowLabel {...label} />
      <View
        className={classNames(
          'w-[46px] rounded-full p-[3px] web:transition-colors',
          value ? 'bg-action' : 'bg-ink-muted/80',
          disabled && 'opacity-40',
        )}
      >
        <View
          className={classNames(
            'h-[22px] w-[22px] rounded-full bg-white web:motion-safe:transition-all',
            value ? 'ml-[18px]' : 'ml-0',
          )}
        />
      </View>
    </Touchable>
  );
}
