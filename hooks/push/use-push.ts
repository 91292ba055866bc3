import { createContext, useContext } from 'react';
import type { Permission } from './notifier';

export interface Push {
  /** `not_set_up` when the build has no gateway, or the device cannot show notifications. */
  state: Permission | 'not_set_up';
  /** Asks the system for permission, and tells whether it is granted. */
  enable(): Promise<boolean>;
}

export const PushContext = createContext<Push>({ state: 'not_set_up', enable: async () => false });

export const usePush = (): Push => useContext(PushContext);
