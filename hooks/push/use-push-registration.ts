import { useEffect } from 'react';
import { z } from 'zod';
import { dropPushToken, savePushToken } from '@/hooks/api/alerts';
import { useForeground } from '@/hooks/device/use-foreground';
import { useOnline } from '@/hooks/device/use-online';
import { useStoreState } from '@/store';
import { newId } from '@/utils/new-id';
import { storedValue } from '@/utils/stored-value';
import type { Notifier, Permission } from './notifier';
import type { PushGateway } from './push-gateway';

const storedToken = storedValue('push-token', z.string());

async function syncToken(gateway: PushGateway, notifier: Notifier): Promise<unknown> {
  // Read afresh: on a return from the system's settings, the last answer is out of date.
  if ((await notifier.readPermission()) !== 'granted') return dropPushToken();
  // Where the system issues no token, a random one names this installation to the gateway.
  const token = (await notifier.deviceToken()) ?? (await storedToken.read()) ?? newId();
  await storedToken.write(token);
  await gateway.register(token);
  return savePushToken(token);
}

/** Keeps this phone's pushes coming to whoever is signed in, for as long as they are allowed. */
export function usePushRegistration(
  gateway: PushGateway,
  notifier: Notifier,
  permission: Permission | undefined,
): void {
  const session = useStoreState((state) => state.session.current?.token);
  const online = useOnline();
  const foreground = useForeground();

  useEffect(() => {
    if (!session || !permission || !online || !foreground) return;
    // It runs again at the next reconnect or return to the app.
    syncToken(gateway, notifier).catch(() => undefined);
  }, [gateway, notifier, permission, session, online, foreground]);

  useEffect(() => {
    if (!session || permission !== 'granted') return undefined;
    return gateway.onReceive((push) => void notifier.show(push));
  }, [gateway, notifier, permission, session]);
}
