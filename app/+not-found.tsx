import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="That link leads nowhere"
        message="It may be mistyped or cut short."
        action={{ label: 'Go to Earlybell', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
