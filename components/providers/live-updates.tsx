import { useEffect } from 'react';
import { useForeground } from '@/hooks/device/use-foreground';
import { useOnline } from '@/hooks/device/use-online';
import { connectLive } from '@/hooks/live/connect-live';
import { useStoreState } from '@/store';

/** Holds the app's one socket, while someone is signed in and looking. */
export function LiveUpdates(): null {
  const token = useStoreState((state) => state.session.current?.token);
  const foreground = useForeground();
  const online = useOnline();

  useEffect(
    () => (token && foreground && online ? connectLive(token) : undefined),
    [token, foreground, online],
  );
  return null;
}
