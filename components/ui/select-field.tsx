import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTypeAhead } from '@/hooks/use-type-ahead';
import { classNames } from '@/utils/class-names';

import { Icon } from './icon';
import { PickerField, type PickerLook } from './picker-field';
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

type SelectFieldProps<Value> = PickerLook & {
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
};

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  className,
  ...look
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const typeAhead = useTypeAhead(options, (option) => onChange(option.value));

  return (
    <View className={className}>
      <PickerField
        {...look}
        chosen={chosen?.label}
        open={open}
        onOpen={() => setOpen(true)}
        onKeyDown={typeAhead}
      />
      <Sheet visible={open} title={look.label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={look.label} className="-mx-3">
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
