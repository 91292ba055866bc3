import type { Session } from '@earlybell/domain/contract/accounts';
import { employee, type Employee } from '@earlybell/domain/contract/shapes';
import { openCachedCopy, wipeCachedCopy } from '@/hooks/api/cached-copy';
import { store } from '@/store';
import {
  appLockChanged,
  profileChanged,
  signedIn,
  signedOut,
  type Ending,
} from '@/store/slices/session';
import { storedValue } from '@/utils/stored-value';
import { appLockChoice } from './app-lock';
import { tokenVault } from './token-vault';

const storedEmployee = storedValue('employee', employee);

async function enter(session: Session): Promise<void> {
  await openCachedCopy(session.employee.id);
  store.dispatch(signedIn(session));
}

export async function openSession(session: Session): Promise<void> {
  await tokenVault.write(session.token);
  await storedEmployee.write(session.employee);
  await enter(session);
}

export async function closeSession(ending?: Ending): Promise<void> {
  store.dispatch(signedOut(ending));
  await Promise.all([
    tokenVault.erase(),
    storedEmployee.erase(),
    appLockChoice.erase(),
    wipeCachedCopy(),
  ]);
}

export async function restoreSession(): Promise<void> {
  // The app also starts over after a crash, with its session still in memory.
  if (store.getState().session.restored) return;
  const stored = Promise.all([tokenVault.read(), storedEmployee.read(), appLockChoice.read()]);
  const [token, employee, locks] = await stored.catch(() => []);
  // The iOS Keychain outlives an uninstall, so a token alone is an earlier install's.
  if (!token || !employee) return closeSession();
  if (locks) store.dispatch(appLockChanged('locked'));
  await enter({ token, employee });
}

/** Takes the server's latest word on who is signed in, unless they have left since it was asked. */
export async function keepProfile(profile: Employee): Promise<void> {
  if (store.getState().session.current?.employee.id !== profile.id) return;
  store.dispatch(profileChanged(profile));
  await storedEmployee.write(profile);
}
