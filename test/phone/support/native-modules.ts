// What a phone provides and Node does not. A test changes an answer with `jest.mocked(...)`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { HOME } from '../../support/chicago';

const mockKeychain = new Map<string, string>();

jest.mock('@/global.css', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
// Left alone, jest-expo passes for Expo Go and not for a store build.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => crypto.randomUUID(),
  digestStringAsync: async () => 'digest',
  CryptoDigestAlgorithm: {},
}));
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  getItem: (key: string) => mockKeychain.get(key) ?? null,
  setItem: (key: string, value: string) => void mockKeychain.set(key, value),
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));
// The in-memory API has no live updates, so a socket never connects.
jest.mock('socket.io-client', () => {
  const client = jest.requireActual('socket.io-client');
  client.Manager.prototype.open = () => undefined;
  return client;
});

const permission = (status: Location.PermissionStatus) => ({
  status,
  granted: status === Location.PermissionStatus.GRANTED,
  canAskAgain: status !== Location.PermissionStatus.DENIED,
  expires: 'never' as const,
});

export function setLocationPermission(status: Location.PermissionStatus) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission(status));
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission(status));
}

/** A phone with the app newly installed, at `HOME`, with location allowed. Every link opens. */
export async function resetNativeModules() {
  mockKeychain.clear();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  await AsyncStorage.clear();
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  setLocationPermission(Location.PermissionStatus.GRANTED);
  const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({
    coords: { latitude: HOME.lat, longitude: HOME.lng, accuracy: 20, ...unknown },
    timestamp: Date.now(),
  });
}
