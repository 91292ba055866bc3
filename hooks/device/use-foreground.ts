import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

/** Still true under a system prompt or the app switcher, which iOS calls inactive. */
export const useForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
