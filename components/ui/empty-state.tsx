import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { StatusTone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';
import { statusSurfaces } from './status-surfaces';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: StatusTone;
  action?: Action;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-sm items-center gap-1.5 self-center px-4 py-8">
      <View
        className={classNames(
          'mb-2.5 h-[72px] w-[72px] items-center justify-center rounded-full border',
          statusSurfaces[tone],
        )}
      >
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
      <View className="mt-3 min-w-44 max-w-full gap-2">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
