import { MS_PER_MINUTE } from '@earlybell/domain/instant';
import { screen } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import { Modal, Platform } from 'react-native';
import { api, openApp, setAppState, tap } from './support/phone';

jest.mock('expo-local-authentication');

const system = jest.mocked(LocalAuthentication);
const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const SETTING = `Unlock with ${Platform.OS === 'ios' ? 'Face ID' : 'fingerprint or face'}`;

const recognise = (success: boolean) =>
  system.authenticateAsync.mockResolvedValue(
    success ? { success } : { success, error: 'user_cancel' },
  );

/** Which of the two is on screen. */
const showing = () =>
  ['Locked', 'Settings'].filter((name) => screen.queryByRole('heading', { name })).join();

async function comeBackAfter(minutes: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + minutes * MS_PER_MINUTE);
  await setAppState('active');
}

/** Leaves the phone in the hands of someone it does not recognise. */
async function turnLockOn() {
  recognise(true);
  await tap(SETTING, 'switch');
  recognise(false);
}

beforeEach(async () => {
  system.isEnrolledAsync.mockResolvedValue(true);
  system.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  system.supportedAuthenticationTypesAsync.mockResolvedValue([
    AuthenticationType.FACIAL_RECOGNITION,
  ]);
  recognise(false);
  await openApp('/settings', api.addSubstitute());
});

test('the lock is off by default, and stays off unless the check succeeds', async () => {
  expect(system.authenticateAsync).not.toHaveBeenCalled();
  await tap(SETTING, 'switch');
  expect(screen.getByRole('switch', { name: SETTING })).not.toBeChecked();
});

test('a cold start is locked, and unlocks with no network and the passcode allowed', async () => {
  await turnLockOn();
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
  await openApp('/settings');
  expect(showing()).toBe('Locked');

  recognise(true);
  await tap('Unlock');
  expect(showing()).toBe('Settings');
  expect(system.authenticateAsync.mock.lastCall?.[0]?.disableDeviceFallback).toBeFalsy();
});

test('it locks again after five minutes away, and not after a glance at another app', async () => {
  await turnLockOn();
  await comeBackAfter(4);
  expect(showing()).toBe('Settings');
  await comeBackAfter(5);
  expect(showing()).toBe('Locked');
});

test('a phone whose screen lock was removed opens without a check', async () => {
  await turnLockOn();
  system.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await openApp('/settings');
  expect(showing()).toBe('Settings');
});

test('the password is always a way in, and the next sign-in has no lock', async () => {
  await turnLockOn();
  await comeBackAfter(5);
  await tap('Sign in with password');
  expect(await screen.findByLabelText('Password')).toBeVisible();
  await openApp('/settings', api.addSubstitute());
  expect(showing()).toBe('Settings');
});

test('a sheet that was left open does not show over the lock', async () => {
  const openModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
  await turnLockOn();
  await tap(/Delete my data/);
  await comeBackAfter(5);
  expect(openModals()).toHaveLength(0);

  recognise(true);
  await tap('Unlock');
  expect(openModals()).toHaveLength(1);
});
