import { formatName } from '@earlybell/domain/format';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AuthScreen } from '@/components/ui/auth-screen';
import { Button } from '@/components/ui/button';
import { ConcealedContext } from '@/components/ui/overlay';
import { lockAfterAbsences, unlock } from '@/hooks/auth/app-lock';
import { useMe } from '@/hooks/auth/use-me';
import { useStoreState } from '@/store';
import { SignOutButton } from './sign-out-button';

function LockScreen(): ReactElement {
  const me = useMe();
  useEffect(() => void unlock(), []);
  return (
    <AuthScreen title="Locked" subtitle={`Unlock to continue as ${formatName(me)}.`}>
      <Button label="Unlock" icon="finger-print" onPress={unlock} />
      <SignOutButton label="Sign in with password" />
    </AuthScreen>
  );
}

/** The screens stay mounted behind the lock, so queued punches go out and typed text is kept. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const appLock = useStoreState((state) => state.session.appLock);
  useEffect(() => (appLock === 'unlocked' ? lockAfterAbsences() : undefined), [appLock]);
  const locked = appLock === 'locked';
  return (
    <>
      <View style={{ flex: 1, display: locked ? 'none' : 'flex' }}>
        <ConcealedContext value={locked}>{children}</ConcealedContext>
      </View>
      {locked && <LockScreen />}
    </>
  );
}
