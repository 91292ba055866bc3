import type { Position } from '@earlybell/domain/distance';
import { MS_PER_MINUTE } from '@earlybell/domain/instant';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type PermissionState = `${Location.PermissionStatus}`;

// Without `maximumAge`, a browser may answer with where it was hours ago.
const FRESH_FIX = { accuracy: Location.Accuracy.Balanced, maximumAge: MS_PER_MINUTE };

// A browser with no Permissions API rejects, and then there is no position to be had.
const stateOf = (answer: Promise<Location.PermissionResponse>): Promise<PermissionState> =>
  answer.then(
    ({ status }) => status,
    () => 'denied',
  );

/** Shows the system's question, unless it has been answered before. */
const askPermission = (): Promise<PermissionState> =>
  stateOf(Location.requestForegroundPermissionsAsync());

async function locate(): Promise<Position | null> {
  if ((await askPermission()) !== 'granted') return null;
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { lat: coords.latitude, lng: coords.longitude };
}

/**
 * Where the device is, asking for permission if need be. It is null when that is denied, when
 * location is off, and after `waitMs`: indoors the system may never answer.
 */
export function currentPosition(waitMs: number): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), waitMs);
    void locate()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

interface LocationPermission {
  /** Null until the system has said. */
  state: PermissionState | null;
  /** True if it is granted. Put the reason on screen first: only iOS shows it in the question. */
  ask(): Promise<boolean>;
}

/** Read again on each return to the app, which may be from the system's settings. */
export function useLocationPermission(): LocationPermission {
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    const read = (): void => void stateOf(Location.getForegroundPermissionsAsync()).then(setState);
    read();
    const foreground = AppState.addEventListener('change', read);
    return () => foreground.remove();
  }, []);

  async function ask(): Promise<boolean> {
    const answer = await askPermission();
    setState(answer);
    return answer === 'granted';
  }

  return { state, ask };
}
