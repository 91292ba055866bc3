import { accountRoutes } from '@earlybell/domain/contract/accounts';
import { onlineManager } from '@tanstack/react-query';
import { callApi } from '@/hooks/api/client';
import { store } from '@/store';
import { worthRetrying } from '@/utils/worth-retrying';
import { closeSession } from './session';
import { retiredTokenVault } from './token-vault';

/** Until the server hears of a sign-out, it goes on pushing that person's alerts to this phone. */
async function reportSignOut(): Promise<void> {
  const token = await retiredTokenVault.read();
  if (!token) return;
  try {
    await callApi(accountRoutes.signOut, {}, token);
  } catch (error) {
    if (worthRetrying(error)) return;
  }
  await retiredTokenVault.erase();
}

/** Waits for no network. */
export async function signOut(): Promise<void> {
  const token = store.getState().session.current?.token;
  await Promise.all([closeSession(), token && retiredTokenVault.write(token)]);
  void reportSignOut();
}

/** Reports an offline sign-out now and at each reconnect, until the result is called. */
export function followUpSignOuts(): () => void {
  void reportSignOut();
  return onlineManager.subscribe((online) => void (online && reportSignOut()));
}
