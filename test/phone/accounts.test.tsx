import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { PermissionStatus } from 'expo-location';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { chicagoTime } from '../support/chicago';
import { setLocationPermission } from './support/native-modules';
import { api, fillIn, openApp, openedLinks, pass, setAppState, tap } from './support/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const keychainToken = () => SecureStore.getItemAsync('earlybell.token');

async function signIn({ email, password }: { email: string; password: string }) {
  await fillIn({ Email: email, Password: password });
  await tap('Sign in');
  await pass(2_000);
}

test('the token is kept in the secure store and nowhere else, until sign-out', async () => {
  await openApp('/settings');
  await signIn(api.addSubstitute());
  const token = (await keychainToken()) ?? '';
  expect(api.sessions.has(token)).toBe(true);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  await tap('Sign out');
  await pass(0);
  expect(await keychainToken()).toBeNull();
  expect(api.sessions.has(token)).toBe(false);
});

test('a token that an earlier install left in the Keychain is dropped', async () => {
  await SecureStore.setItemAsync('earlybell.token', api.addSubstitute().token);
  await openApp('/');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await keychainToken()).toBeNull();
});

test('a link tapped while Sign In is already open leads to its job afterwards', async () => {
  const link = `/jobs/${api.addJob().id}`;
  const app = await openApp('/');
  await act(async () => router.navigate(link));
  await signIn(api.addSubstitute());
  expect(app.getPathname()).toBe(link);
});

test('signing out with a punch still queued warns first', async () => {
  const ana = api.addSubstitute();
  const job = api.addAssignment(ana);
  jest.setSystemTime(Date.parse(chicagoTime('08:00')));
  await openApp(`/assignments/${job.id}`, ana);
  await screen.findByRole('button', { name: 'Punch In' });
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
  await tap('Punch In');

  await openApp('/settings');
  await tap('Sign out');
  expect(await screen.findByText('1 punch has not been sent')).toBeVisible();
  expect(await keychainToken()).toBe(ana.token);
  await tap('Sign out anyway');
  expect(await keychainToken()).toBeNull();
});

test('Contact opens the dialer, and the mail composer with the employee ID in the subject', async () => {
  await openApp('/contact', api.addSubstitute({ employeeId: 'A&B 12' }));
  await tap('Call dispatch');
  await tap('Email dispatch');
  expect(openedLinks()).toEqual([
    'tel:+13125550100',
    'mailto:dispatch@example.org?subject=Earlybell%3A%20employee%20ID%20A%26B%2012',
  ]);
});

test('on a tablet with no dialer, the number can be copied', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No app handles tel:'));
  await openApp('/contact', api.addSubstitute());
  await tap('Call dispatch');
  expect(await screen.findByText(/No app here can open that/)).toBeVisible();
  await tap('Copy number');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('(312) 555-0100');
});

test('the location banner opens the system’s settings, and clears on return', async () => {
  setLocationPermission(PermissionStatus.DENIED);
  await openApp('/settings', api.addSubstitute());
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await setAppState('background');
  setLocationPermission(PermissionStatus.GRANTED);
  await setAppState('active');
  expect(screen.queryByText(/Location is off/)).toBeNull();
});
