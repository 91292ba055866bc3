import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/device/use-announcement';
import { classNames } from '@/utils/class-names';

import { Text } from './text';

type FieldProps = {
  label?: string;
  error?: string;
  hint?: string;
  /** Lets the control name the error or hint as its description. */
  messageId?: string;
  className?: string;
  children: ReactNode;
};

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  messageId,
  className,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View className={classNames('gap-1.5', className)}>
      {label ? (
        <Text variant="label" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text id={messageId} role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
