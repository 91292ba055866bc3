import { employee } from '@earlybell/domain/contract/shapes';
import { openCachedCopy, wipeCachedCopy } from '@/hooks/api/cached-copy';
import { store } from '@/store';
import { signedIn, signedOut, type Session } from '@/store/slices/session';
import { storedValue } from '@/utils/stored-value';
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

export async function closeSession(): Promise<void> {
  store.dispatch(signedOut());
  await Promise.all([tokenVault.erase(), storedEmployee.erase(), wipeCachedCopy()]);
}

export async function restoreSession(): Promise<void> {
  const [token, employee] = await Promise.all([tokenVault.read(), storedEmployee.read()]).catch(
    () => [],
  );
  // The iOS Keychain outlives an uninstall, so a token alone is an earlier install's.
  await (token && employee ? enter({ token, employee }) : closeSession());
}
