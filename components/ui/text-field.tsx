import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

import { Field } from './field';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  labelHidden?: boolean;
  icon?: IconName;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  labelHidden,
  icon,
  error,
  hint,
  trailing,
  className,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const messageId = useId();

  return (
    <Field
      label={labelHidden ? undefined : label}
      error={error}
      hint={hint}
      messageId={messageId}
      className={className}
    >
      <View
        className={classNames(
          'flex-row items-center rounded-field border',
          input.readOnly ? 'bg-sheet' : 'bg-card',
          error ? 'border-danger' : 'border-line-strong',
        )}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          placeholderTextColor={colors.ink.muted}
          secureTextEntry={secureTextEntry && !revealed}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // Safari on a phone zooms in on a field with text under 16 px.
          className={classNames(
            'min-w-0 flex-1 rounded-field py-3 pr-3 text-[1rem] web:outline-none',
            icon ? 'pl-10' : 'pl-3',
            input.multiline ? 'min-h-[4.5rem]' : 'min-h-[46px]',
          )}
          // Inline, because Tailwind's reset outranks a colour class while the field is empty.
          style={{ fontFamily: fonts.regular, color: colors.ink.DEFAULT }}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            variant="plain"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
        {focused && (
          <View
            className={classNames(
              'pointer-events-none absolute -inset-px rounded-field border-2',
              error ? 'border-danger' : 'border-action',
            )}
          />
        )}
        {icon && (
          <View className="pointer-events-none absolute left-3">
            <Icon name={icon} size={18} tone="muted" />
          </View>
        )}
      </View>
    </Field>
  );
}
