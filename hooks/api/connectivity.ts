// Online means that Earlybell's own server answers. A signal, or guest Wi-Fi, is not enough.
import { serviceRoutes } from '@earlybell/domain/contract/service';
import { failure } from '@earlybell/domain/contract/shapes';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { SERVER_URL } from '@/constants/server';

// A failure in our own shape also proves the connection, and screens answer it with Retry.
const ourAnswer = serviceRoutes.health.answer.or(failure);

export const serverAnswered = (): void => onlineManager.setOnline(true);

/** One lost call proves little, so this asks NetInfo to probe now. */
export function doubtConnection(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}

async function reachabilityTest(response: Response): Promise<boolean> {
  const { success } = ourAnswer.safeParse(await response.json());
  if (success) serverAnswered();
  return success;
}

// Before Bugsnag starts NetInfo: unset, it would probe Google, and setting it drops its listeners.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api${serviceRoutes.health.path}`,
  reachabilityMethod: 'GET',
  reachabilityTest,
  reachabilityShortTimeout: 3_000,
  reachabilityLongTimeout: 120_000,
  reachabilityRequestTimeout: 10_000,
  useNativeReachability: false,
});

/** Tells react-query when the app is online and in front, until the result is called. */
export function watchConnectivity(): () => void {
  // Only a "no" is believed: Android's events carry its own "yes" about the internet at large.
  const stopListening = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) onlineManager.setOnline(false);
  });
  // In a browser react-query follows the page's visibility by itself.
  const foreground = AppState.addEventListener('change', (state) => {
    if (Platform.OS !== 'web') focusManager.setFocused(state === 'active');
  });
  return () => {
    stopListening();
    foreground.remove();
  };
}
