import type { PushContent } from '@earlybell/domain/contract/alerts';
import { act, screen, waitFor } from '@testing-library/react-native';
import type * as Notifications from 'expo-notifications';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { dropPushToken, savePushToken } from '@/hooks/api/alerts';
import { PushGatewayContext, type PushGateway } from '@/hooks/push/push-gateway';
import { api, fillIn, openApp, setAppState, tap } from './support/phone';

jest.mock('@/hooks/api/alerts', () => ({
  savePushToken: jest.fn(async () => null),
  dropPushToken: jest.fn(async () => null),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));
const system =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

const handlers = new Set<(push: PushContent) => void>();
const gateway: PushGateway = {
  register: jest.fn(),
  onReceive: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
const withGateway = {
  wrapper: ({ children }: { children: ReactNode }) => (
    <PushGatewayContext value={gateway}>{children}</PushGatewayContext>
  ),
};

const permission = (status: string) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
});
const tapOn = (path: string) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => {
  system.getPermissionsAsync.mockResolvedValue(permission('granted'));
  system.requestPermissionsAsync.mockResolvedValue(permission('granted'));
  system.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
});

test('permission is asked for only after the reason, and then the phone registers', async () => {
  system.getPermissionsAsync.mockResolvedValue(permission('undetermined'));
  await openApp('/settings', api.addSubstitute(), withGateway);
  await screen.findByText(/Allow notifications to hear of new jobs/);
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  system.getPermissionsAsync.mockResolvedValue(permission('granted'));
  await tap('Allow');
  await waitFor(() => expect(savePushToken).toHaveBeenCalledWith('device-token'));
  expect(gateway.register).toHaveBeenCalledWith('device-token');
  expect(screen.queryByText(/Allow notifications/)).toBeNull();
});

test('with permission denied push is off, until it is allowed in the system’s settings', async () => {
  system.getPermissionsAsync.mockResolvedValue(permission('denied'));
  await openApp('/settings', api.addSubstitute(), withGateway);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(dropPushToken).toHaveBeenCalled();
  expect(savePushToken).not.toHaveBeenCalled();

  await setAppState('background');
  system.getPermissionsAsync.mockResolvedValue(permission('granted'));
  await setAppState('active');
  await waitFor(() => expect(savePushToken).toHaveBeenCalled());
  expect(dropPushToken).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
});

test('a phone that cannot get its device token keeps the one that it had', async () => {
  await openApp('/jobs', api.addSubstitute(), withGateway);
  await waitFor(() => expect(savePushToken).toHaveBeenCalledTimes(1));
  system.getDevicePushTokenAsync.mockRejectedValue(new Error('The push service is away'));
  await openApp('/jobs', undefined, withGateway);
  await waitFor(() => expect(savePushToken).toHaveBeenNthCalledWith(2, 'device-token'));
});

test('a push fires a local notification, and a tap on it opens the job', async () => {
  const path = `/jobs/${api.addJob().id}`;
  const app = await openApp('/calendar', api.addSubstitute(), withGateway);
  await waitFor(() => expect(handlers.size).toBe(1));

  await act(async () =>
    handlers.forEach((show) => show({ title: 'New job', body: 'Today', path })),
  );
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'New job', body: 'Today', sound: true, data: { path } },
    trigger: Platform.OS === 'android' ? { channelId: 'jobs' } : null,
  });

  const [onTap] = system.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap(tapOn(path)));
  expect(app.getPathname()).toBe(path);
});

test('a tap that starts the app opens the job', async () => {
  const job = api.addJob();
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn(`/jobs/${job.id}`));
  const app = await openApp('/', api.addSubstitute(), withGateway);

  await screen.findByRole('button', { name: 'Accept' });
  expect(app.getPathname()).toBe(`/jobs/${job.id}`);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while signed out opens the job after Sign In', async () => {
  const [job, ana] = [api.addJob(), api.addSubstitute()];
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn(`/jobs/${job.id}`));
  const app = await openApp('/', undefined, withGateway);
  await fillIn({ Email: ana.email!, Password: ana.password });
  expect(handlers.size).toBe(0);

  await tap(/^Sign in$/i);
  await screen.findByRole('button', { name: 'Accept' });
  expect(app.getPathname()).toBe(`/jobs/${job.id}`);
});

test('a build with no gateway says that push is not set up', async () => {
  await openApp('/settings', api.addSubstitute());
  const toggle = await screen.findByRole('switch', { name: 'Push' });
  expect(toggle).toHaveTextContent(/Your employer has not set this up/);
  expect(system.getPermissionsAsync).not.toHaveBeenCalled();
});
