import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import '@/hooks/api/connectivity';
import { queryClient } from '@/hooks/api/query-client';
import { chicagoTime, HOME } from '../support/chicago';
import { setLocationPermission } from './support/native-modules';
import { api, openApp, pass, setAppState, tap } from './support/phone';

// NetInfo is set up as the app loads, before anything can start it.
const { reachabilityUrl, reachabilityTest } = jest.mocked(NetInfo.configure).mock.lastCall![0];

const AT_THE_DOOR = chicagoTime('07:55');

async function openOnWorkDay() {
  const ana = api.addSubstitute();
  const job = api.addAssignment(ana);
  jest.setSystemTime(Date.parse(chicagoTime('07:50')));
  await openApp('/jobs', ana);
  await screen.findByText('Time to punch in');
  return { received: async () => (await ana.get(`/assignments/${job.id}`)).body.punches };
}

async function punchIn() {
  await tap(/Time to punch in/);
  await screen.findByText('Punch In');
  jest.setSystemTime(Date.parse(AT_THE_DOOR));
  await tap('Punch In');
}

const loseSignal = () =>
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
const regainSignal = () => jest.mocked(fetch).mockImplementation(api.fetch);

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

test.each([
  [Location.PermissionStatus.GRANTED, HOME],
  [Location.PermissionStatus.DENIED, { lat: null, lng: null }],
])('two taps punch in with location %s', async (permission, position) => {
  setLocationPermission(permission);
  const { received } = await openOnWorkDay();
  await punchIn();
  await screen.findByText('Sent');
  expect(await received()).toMatchObject([{ type: 'in', at: AT_THE_DOOR, ...position }]);
});

test('a permission question left open holds a punch for five seconds, and not its time', async () => {
  setLocationPermission(Location.PermissionStatus.UNDETERMINED);
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockReturnValue(new Promise(() => undefined));
  const { received } = await openOnWorkDay();
  await punchIn();
  expect(screen.getByText(/Your location shows dispatch/)).toBeOnTheScreen();
  await pass(4_000);
  expect(await received()).toEqual([]);
  await pass(1_100);
  expect(await received()).toMatchObject([{ at: AT_THE_DOOR, lat: null }]);
});

test.each([
  ['on return to the foreground', leaveAndReturn],
  ['on a timer', () => pass(10_000)],
])('a punch that did not get through is sent again %s', async (_name, occasion) => {
  const { received } = await openOnWorkDay();
  loseSignal();
  await punchIn();
  await pass(100);
  regainSignal();
  expect(await received()).toEqual([]);
  await occasion();
  await screen.findByText('Sent');
});

test('after a cold start with no network Punch In works, and is sent once our server answers', async () => {
  const { received } = await openOnWorkDay();
  await pass(3_000);
  await cleanupAsync();
  queryClient.clear();
  loseSignal();
  onlineManager.setOnline(false);

  await openApp('/jobs');
  await punchIn();
  await screen.findByText('Waiting for a connection');

  regainSignal();
  await act(async () => reachabilityTest!(await fetch(reachabilityUrl!)));
  await screen.findByText('Sent');
  expect(await received()).toMatchObject([{ at: AT_THE_DOOR, ...HOME }]);
});
