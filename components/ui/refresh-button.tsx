import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useOnline } from '@/hooks/device/use-online';
import { usePullToRefresh } from '@/hooks/device/use-pull-to-refresh';

import { IconButton } from './icon-button';

/** Stands in for pulling a list down, which a browser cannot do. */
export function RefreshButton({ refresh }: { refresh: () => Promise<unknown> }): ReactNode {
  const online = useOnline();
  const { refreshing, onRefresh } = usePullToRefresh(refresh);
  if (Platform.OS !== 'web') return null;

  return (
    <IconButton
      icon="refresh"
      label="Refresh"
      busy={refreshing && online}
      disabled={!online}
      onPress={onRefresh}
    />
  );
}
