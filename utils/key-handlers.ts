import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

type KeyProps = { onKeyDown?: (event: KeyboardEvent) => void };

/** Props for a view that answers keys in a browser, by `KeyboardEvent.key`. */
export function keyHandlers(actions: Record<string, (() => void) | undefined>): KeyProps {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: (event) => {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
