import { MS_PER_MINUTE } from '@earlybell/domain/instant';
import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import { store } from '@/store';
import { appLockChanged } from '@/store/slices/session';
import { storedValue } from '@/utils/stored-value';

// Long enough for a look at the map, or a call to dispatch.
const LOCK_AFTER_AWAY_MS = 5 * MS_PER_MINUTE;

export const appLockChoice = storedValue('app-lock', z.boolean());

const hasScreenLock = async (): Promise<boolean> =>
  (await LocalAuthentication.getEnrolledLevelAsync()) > LocalAuthentication.SecurityLevel.NONE;

/** What this device calls its check, or null where it has none, as in a browser. */
export async function unlockMethod(): Promise<string | null> {
  if (!(await LocalAuthentication.isEnrolledAsync())) return null;
  if (Platform.OS !== 'ios') return 'fingerprint or face';
  const kinds = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return kinds.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION)
    ? 'Face ID'
    : 'Touch ID';
}

/** The system offers the passcode by itself when a face or a finger is not recognised. */
const recognisesOwner = async (): Promise<boolean> =>
  (await LocalAuthentication.authenticateAsync({ promptMessage: 'Unlock Earlybell' })).success;

export async function unlock(): Promise<void> {
  // Taking a phone's screen lock off needs its passcode, and leaves nothing to check against.
  if (!(await hasScreenLock()) || (await recognisesOwner()))
    store.dispatch(appLockChanged('unlocked'));
}

/** It goes on only after a check that works, so that nobody locks themselves out. */
export async function chooseAppLock(on: boolean): Promise<void> {
  if (on && !(await recognisesOwner())) return;
  await appLockChoice.write(on);
  store.dispatch(appLockChanged(on ? 'unlocked' : 'off'));
}

/** Locks on each return from some minutes away, until the result is called. */
export function lockAfterAbsences(): () => void {
  let leftAt = Infinity;
  const changes = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt = Math.min(leftAt, Date.now());
    if (state !== 'active') return;
    if (Date.now() - leftAt >= LOCK_AFTER_AWAY_MS) store.dispatch(appLockChanged('locked'));
    leftAt = Infinity;
  });
  return () => changes.remove();
}
