import { formatTime } from '@earlybell/domain/format';
import { parseTypedTime } from '@earlybell/domain/typed-time';
import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { FormField } from './form-field';

/** A form's field for a `typedTime`. On leaving it, "3" becomes "3:00 PM" to show how it was read. */
export function TimeField<Values extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof FormField<Values, Parsed>>, 'onBlur'>,
): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <FormField
      icon="time-outline"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      blurOnSubmit={false}
      // In a browser the selection comes a moment late, and swallows a quick typist's first keys.
      selectTextOnFocus={Platform.OS !== 'web'}
      {...props}
      onBlur={() => {
        const time = parseTypedTime(field.value ?? '');
        if (time) field.onChange(formatTime(time));
      }}
    />
  );
}
