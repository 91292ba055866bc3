import { useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useForeground } from '@/hooks/device/use-foreground';
import type { Notifier, Permission } from '@/hooks/push/notifier';
import { PushGatewayContext, type PushGateway } from '@/hooks/push/push-gateway';
import { systemNotifier } from '@/hooks/push/system-notifier';
import { useNotificationTaps } from '@/hooks/push/use-notification-taps';
import { PushContext, type Push } from '@/hooks/push/use-push';
import { usePushRegistration } from '@/hooks/push/use-push-registration';

type WorkingPushProps = { gateway: PushGateway; notifier: Notifier; children: ReactNode };

function WorkingPush({ gateway, notifier, children }: WorkingPushProps): ReactElement {
  const [permission, setPermission] = useState<Permission>();
  const foreground = useForeground();

  // The permission can change in the system's settings while the app is away.
  useEffect(() => {
    if (foreground) void notifier.readPermission().then(setPermission);
  }, [notifier, foreground]);

  usePushRegistration(gateway, notifier, permission);
  useNotificationTaps(notifier);

  const push = useMemo<Push>(
    () => ({
      state: permission ?? 'undetermined',
      enable: async () => {
        const answer = await notifier.askPermission();
        setPermission(answer);
        return answer === 'granted';
      },
    }),
    [notifier, permission],
  );
  return <PushContext value={push}>{children}</PushContext>;
}

export function PushProvider({ children }: { children: ReactNode }): ReactNode {
  const gateway = useContext(PushGatewayContext);
  if (!gateway || !systemNotifier) return children;
  return (
    <WorkingPush gateway={gateway} notifier={systemNotifier}>
      {children}
    </WorkingPush>
  );
}
