import type { School } from '@earlybell/domain/contract/shapes';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { api, openApp, openedLinks, tap } from './support/phone';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'earlybell' } },
}));

const builtWith = (extra: { hasMapsKey: boolean }) => void (Constants.expoConfig!.extra = extra);

const POSITION = { lat: 41.9, lng: -87.8 };

async function openAssignment(fields: Partial<School> = {}) {
  const ana = api.addSubstitute();
  const job = api.addAssignment(ana, { school: api.addSchool({ ...POSITION, ...fields }) });
  await openApp(`/assignments/${job.id}`, ana);
  return job;
}

async function openJob(fields: Partial<School> = {}) {
  const job = api.addJob({ school: api.addSchool({ ...POSITION, ...fields }) });
  await openApp(`/jobs/${job.id}`, api.addSubstitute());
  await screen.findByText(job.school.address);
}

const openedTargets = () => openedLinks().map((link) => link.split('?')[0]);

test('Acceptance check 10: Directions', async () => {
  await openAssignment();
  await tap('Directions');
  expect(openedLinks()).toEqual([
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41.9,-87.8',
      android: 'https://www.google.com/maps/dir/?api=1&destination=41.9%2C-87.8',
    }),
  ]);

  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No app takes this link'));
  await tap('Directions');
  expect(screen.getByText(/No maps app opened\. The school is at 4200 N Larch/)).toBeOnTheScreen();
});

test('Request Ride asks which app once, remembers it after a restart, and can be changed', async () => {
  const job = await openAssignment();
  await tap('Request Ride');
  await tap('Lyft');

  await openApp(`/assignments/${job.id}`);
  await screen.findByRole('button', { name: 'Change ride app from Lyft' });
  await tap('Request Ride');
  await tap('Change ride app from Lyft');
  await tap('Uber');
  await tap('Request Ride');
  expect(openedTargets()).toEqual(['lyft://ridetype', 'lyft://ridetype', 'uber://', 'uber://']);
});

test('a school placed by its ZIP goes straight to Uber, or to its web page without the app', async () => {
  await openAssignment({ approximate: true });
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app takes this link'));
  await tap('Request Ride');
  expect(openedTargets()).toEqual(['uber://', 'https://m.uber.com/looking']);
});

test('a build with no Maps key shows the address and mounts no map', async () => {
  builtWith({ hasMapsKey: false });
  await openJob();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

describe('a build with a Maps key', () => {
  beforeEach(() => builtWith({ hasMapsKey: true }));

  test('pins the school on a Google map, for as long as there is a network', async () => {
    await openJob();
    expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
    expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({
      latitude: 41.9,
      longitude: -87.8,
    });

    await act(async () => onlineManager.setOnline(false));
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  test('puts no pin on a ZIP’s centre', async () => {
    await openJob({ approximate: true });
    expect(screen.UNSAFE_getByType(MapView).children).toEqual([]);
  });

  test('has the map in Expo Go on Android only', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);
    await openJob();
    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });
});
