import type { ReactNode } from 'react';

import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { FailureBanner } from './failure-banner';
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
  /** For one part of a screen, whose wait or failure should take no more room than the part. */
  part?: boolean;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

const waiting = {
  icon: 'cloud-offline-outline',
  message: 'This will load as soon as you reconnect.',
} as const;

/** Data wins over a later failure, so a cached copy stays readable. */
export function QueryState<Data>({
  query,
  part,
  skeleton = <Skeleton rows={part ? 1 : 3} />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { data, error, fetchStatus, refetch } = query;
  const retry = (): void => void refetch();

  if (data !== undefined) return children(data);
  if (fetchStatus === 'paused') {
    return part ? (
      <Banner {...waiting} tone="neutral" />
    ) : (
      <EmptyState {...waiting} tone="warning" title="You’re offline" />
    );
  }
  if (!error || fetchStatus === 'fetching') return skeleton;
  return part ? (
    <FailureBanner error={error} onRetry={retry} />
  ) : (
    <ErrorState message={error.message} onRetry={retry} />
  );
}
