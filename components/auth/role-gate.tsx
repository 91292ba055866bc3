import type { Role } from '@earlybell/domain/contract/shapes';
import { Redirect, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { homeScreens } from '@/constants/home-screens';
import { store, useStoreState } from '@/store';
import { headedFor } from '@/store/slices/session';

/** Admits one role. Someone who arrives signed out comes back to the same screen after Sign In. */
export function RoleGate({ admits, children }: { admits: Role; children: ReactNode }): ReactNode {
  const role = useStoreState((state) => state.session.current?.employee.role);
  const pathname = usePathname();
  const [turnedAwayFrom] = useState(role ? null : pathname);

  useEffect(() => {
    if (turnedAwayFrom) store.dispatch(headedFor(turnedAwayFrom));
  }, [turnedAwayFrom]);

  if (role === admits) return children;
  return <Redirect href={role ? homeScreens[role] : '/sign-in'} />;
}
