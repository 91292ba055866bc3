import type { KeyboardEventHandler, ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { classNames } from '@/utils/class-names';

import { Field } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type PickerLook = { label: string; placeholder?: string; icon?: IconName; error?: string };

type PickerFieldProps = PickerLook & {
  chosen?: string;
  open: boolean;
  onOpen: () => void;
  onKeyDown?: KeyboardEventHandler;
};

/** A field that shows what is chosen, and opens a sheet to choose in. */
export function PickerField({
  label,
  placeholder = 'Choose',
  icon,
  error,
  chosen,
  open,
  onOpen,
  onKeyDown,
}: PickerFieldProps): ReactElement {
  const shown = chosen ?? placeholder;
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        aria-expanded={open}
        {...(Platform.OS === 'web' && { onKeyDown })}
        onPress={() => {
          if (Keyboard.isVisible()) Keyboard.dismiss();
          onOpen();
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
  );
}
