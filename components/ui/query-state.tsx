import type { ReactNode } from 'react';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { Skeleton } from './skeleton';

/** The part of a react-query result that the kit reads. */
export type Query<Data> = {
  data: Data | undefined;
  error: { message: string } | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => Promise<unknown>;
};

type QueryStateProps<Data> = {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Data wins over a later failure, so a cached copy stays readable. */
export function QueryState<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { data, error, fetchStatus, refetch } = query;
  const retry = (): void => void refetch();

  if (data !== undefined) return children(data);
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="You’re offline"
        message="This will load as soon as you reconnect."
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (error && fetchStatus === 'idle')
    return <ErrorState message={error.message} onRetry={retry} />;
  return skeleton;
}
