import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { queryClient } from './query-client';
import { COPY_LIFE_MS, trimCopy } from './trim-copy';

const KEY = 'earlybell.cache';

let open: { personId: string; stopSaving: () => void } | undefined;

// A query whose refetch failed still has its data. Dispatch's lists are other people's records.
const worthKeeping = ({ state, queryKey }: Query): boolean =>
  state.data !== undefined && queryKey[0] !== 'dispatch';

const copyOf = (personId: string): PersistQueryClientOptions => ({
  queryClient,
  persister: createAsyncStoragePersister({
    key: KEY,
    serialize: (copy) => JSON.stringify(trimCopy(copy)),
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Saves are throttled, so one can come due after the wipe.
      setItem: async (key, value) =>
        open?.personId === personId && AsyncStorage.setItem(key, value),
    },
  }),
  // Another version of the app may expect answers of another shape.
  buster: `${personId} ${Constants.expoConfig?.version}`,
  maxAge: COPY_LIFE_MS,
  dehydrateOptions: { shouldDehydrateQuery: worthKeeping },
});

/** Loads this account's copy from disk, and keeps it up to date. */
export async function openCachedCopy(personId: string): Promise<void> {
  open?.stopSaving();
  const [stopSaving, restored] = persistQueryClient(copyOf(personId));
  open = { personId, stopSaving };
  // The library discards a copy that it cannot read, and the app then starts empty.
  await restored.catch(() => undefined);
}

/** Saves without waiting for the throttle. */
export async function saveCachedCopy(): Promise<void> {
  if (open) await persistQueryClientSave(copyOf(open.personId));
}

export async function wipeCachedCopy(): Promise<void> {
  open?.stopSaving();
  open = undefined;
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
