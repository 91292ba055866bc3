import * as SecureStore from 'expo-secure-store';
import type { StoredValue } from '@/utils/stored-value';

const vault = (key: string): StoredValue<string> => ({
  read: () => SecureStore.getItemAsync(key),
  write: (token) => SecureStore.setItemAsync(key, token),
  erase: () => SecureStore.deleteItemAsync(key),
});

export const tokenVault = vault('earlybell.token');

/** A signed-out session's token, until the server has heard of the sign-out. */
export const retiredTokenVault = vault('earlybell.retired-token');
