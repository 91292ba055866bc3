import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@earlybell/domain/instant';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { queryClient } from './query-client';

const KEY = 'earlybell.cache';
const LIFE_MS = 30 * MINUTES_PER_DAY * MS_PER_MINUTE;

let stopSaving: (() => void) | undefined;

// A query whose refetch failed still has its data. Dispatch's lists are other people's records.
const worthKeeping = ({ state, queryKey }: Query): boolean =>
  state.data !== undefined && queryKey[0] !== 'dispatch';

/** Loads this account's copy from disk, and keeps it up to date. */
export async function openCachedCopy(personId: string): Promise<void> {
  let open = true;
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Saves are throttled, so one can come due after the wipe.
    setItem: async (key: string, value: string) => open && AsyncStorage.setItem(key, value),
  };
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: KEY }),
    buster: personId,
    maxAge: LIFE_MS,
    dehydrateOptions: { shouldDehydrateQuery: worthKeeping },
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
  // The library discards a copy that it cannot read, and the app then starts empty.
  await restored.catch(() => undefined);
}

export async function wipeCachedCopy(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
