import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/device/use-announcement';

import { EmptyState } from './empty-state';

type ErrorStateProps = { message: string; onRetry: () => void };

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="That didn’t load"
        message={message}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}
