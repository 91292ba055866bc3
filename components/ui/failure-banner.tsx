import type { ReactNode } from 'react';

import { worthRetrying } from '@/utils/worth-retrying';

import { Banner } from './banner';

type FailureBannerProps = { error?: { message: string } | null; onRetry: () => void };

/** Why something did not go through, with Retry if that could help. */
export function FailureBanner({ error, onRetry }: FailureBannerProps): ReactNode {
  if (!error) return null;
  const retry = worthRetrying(error) ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Banner tone="danger" message={error.message} action={retry} />;
}
