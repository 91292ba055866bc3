import type { StoredValue } from '@/utils/stored-value';

// A browser has no secure store.
const vault = (key: string): StoredValue<string> => ({
  read: async () => localStorage.getItem(key),
  write: async (token) => localStorage.setItem(key, token),
  erase: async () => localStorage.removeItem(key),
});

export const tokenVault = vault('earlybell.token');

export const retiredTokenVault = vault('earlybell.retired-token');
