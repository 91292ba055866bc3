import type { Role } from '@earlybell/domain/contract/shapes';
import { Redirect, usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { homeScreens } from '@/constants/home-screens';
import { useFreshProfile } from '@/hooks/api/accounts';
import { store, useStoreState } from '@/store';
import { headedFor } from '@/store/slices/session';
import { AppLock } from './app-lock';

function Admitted({ children }: { children: ReactNode }): ReactElement {
  useFreshProfile();
  return <AppLock>{children}</AppLock>;
}

function SignInAndReturn(): ReactElement {
  // Read once: with its screens unmounted, the path is gone by the next render.
  const [wanted] = useState(usePathname());
  useEffect(() => void store.dispatch(headedFor(wanted)), [wanted]);
  return <Redirect href="/sign-in" />;
}

/** Admits one role. After Sign In, only someone who chose to sign out starts again from home. */
export function RoleGate({
  admits,
  children,
}: {
  admits: Role;
  children: ReactNode;
}): ReactElement {
  const role = useStoreState((state) => state.session.current?.employee.role);
  const expired = useStoreState((state) => state.session.ending === 'expired');
  const [arrivedSignedOut] = useState(!role);

  if (role === admits) return <Admitted>{children}</Admitted>;
  if (role) return <Redirect href={homeScreens[role]} />;
  return arrivedSignedOut || expired ? <SignInAndReturn /> : <Redirect href="/sign-in" />;
}
