import { QueryClient } from '@tanstack/react-query';
import { worthRetrying } from '@/utils/worth-retrying';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Unused queries are the offline copy, and a timer as long as its life would overflow.
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && worthRetrying(error),
    },
    // An action fails at once when offline, and is never replayed behind its user's back.
    mutations: { networkMode: 'always' },
  },
});

/** A query's key starts with the segments of its path, so a path names all the queries under it. */
export const keyOfPath = (path: string): string[] => path.split('/').slice(1);

/** Marks everything under these paths as stale, and refetches what is on screen. */
export async function refresh(...paths: string[]): Promise<void> {
  await Promise.all(
    paths.map((path) => queryClient.invalidateQueries({ queryKey: keyOfPath(path) })),
  );
}

/** Like `refresh`, but spares what its only readers are content to leave for a while. */
export async function refreshStale(...paths: string[]): Promise<void> {
  await Promise.all(
    paths.map((path) =>
      queryClient.refetchQueries({ queryKey: keyOfPath(path), type: 'active', stale: true }),
    ),
  );
}
