import moment from 'moment-timezone';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useNow } from '@/hooks/device/use-now';
import { useOnline } from '@/hooks/device/use-online';

type OfflineBannerProps = {
  /** The `dataUpdatedAt` of the query on screen. */
  updatedAt?: number;
  /** What being offline means on this screen. */
  message?: string;
};

function Offline({ updatedAt, message }: OfflineBannerProps): ReactElement {
  const now = useNow();
  const age = updatedAt && `Last updated ${moment(updatedAt).from(now, true)} ago.`;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      lead="Offline."
      message={[message, age].filter(Boolean).join(' ') || 'Earlybell will reconnect by itself.'}
    />
  );
}

export function OfflineBanner(props: OfflineBannerProps): ReactNode {
  return useOnline() ? null : <Offline {...props} />;
}
