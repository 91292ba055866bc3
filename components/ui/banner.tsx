import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StatusTone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/device/use-announcement';
import { classNames } from '@/utils/class-names';

import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { statusSurfaces } from './status-surfaces';
import { Text } from './text';

const toneIcons: Record<StatusTone, IconName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

type BannerProps = {
  message: string;
  lead?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
};

export function Banner({
  message,
  lead,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  useAnnouncement(lead ? `${lead} ${message}` : message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={classNames(
        'flex-row items-center gap-2.5 rounded-field border pl-3',
        !onDismiss && 'pr-3',
        statusSurfaces[tone],
      )}
    >
      <Icon name={icon ?? toneIcons[tone]} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2.5">
        <Text variant="label" tone={tone} weight="medium" className="shrink grow basis-[11rem]">
          {lead ? <Text variant="label" tone={tone} weight="bold">{`${lead} `}</Text> : null}
          {message}
        </Text>
        {action && <Button variant="link" className="-my-2.5" {...action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" variant="plain" tone={tone} onPress={onDismiss} />
      )}
    </View>
  );
}
