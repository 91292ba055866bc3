import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { classNames } from '@/utils/class-names';

import { Field } from './field';
import { Icon, type IconName } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

type OptionRowProps = { label: string; selected: boolean; onPress: () => void };

function OptionRow({ label, selected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={classNames(
        'flex-row items-center gap-3 rounded-field p-3',
        selected ? 'bg-info-tint' : 'hover:bg-sheet',
      )}
    >
      <Text
        variant={selected ? 'strong' : 'body'}
        tone={selected ? 'info' : 'default'}
        className="flex-1"
      >
        {label}
      </Text>
      {selected && <Icon name="checkmark" tone="info" />}
    </Touchable>
  );
}

type SelectFieldProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  className?: string;
};

export function SelectField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  icon,
  error,
  className,
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;

  return (
    <View className={className}>
      <Field label={label} error={error}>
        <Touchable
          aria-label={`${label}: ${shown}`}
          aria-haspopup="dialog"
          aria-expanded={open}
          onPress={() => {
            if (Keyboard.isVisible()) Keyboard.dismiss();
            setOpen(true);
          }}
          className={classNames(
            'flex-row items-center gap-2.5 rounded-field border bg-card p-3',
            error ? 'border-danger' : 'border-line-strong',
          )}
        >
          {icon && <Icon name={icon} size={18} tone="muted" />}
          <Text variant="field" tone={chosen ? 'default' : 'muted'} className="min-w-0 flex-1">
            {shown}
          </Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Touchable>
      </Field>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label} className="-mx-3">
          {options.map((option) => (
            <OptionRow
              key={option.value}
              label={option.label}
              selected={option === chosen}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
