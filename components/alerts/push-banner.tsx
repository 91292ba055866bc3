import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { systemNotifier } from '@/hooks/push/system-notifier';
import { usePush } from '@/hooks/push/use-push';

/** Shows only while the system's permission is what stands in the way of push. */
export function PushBanner(): ReactElement | null {
  const { state, enable } = usePush();

  if (state === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        lead="Be first to know."
        message="Allow notifications to hear of new jobs and cancellations."
        action={{ label: 'Allow', onPress: () => void enable() }}
      />
    );
  }
  if (state !== 'denied') return null;

  const openSettings = systemNotifier?.openSettings;
  const place = openSettings ? 'your phone’s settings' : 'your browser’s settings for this site';
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      lead="Notifications are off."
      message={`Allow them in ${place} to get push alerts.`}
      action={openSettings && { label: 'Open settings', onPress: () => void openSettings() }}
    />
  );
}
