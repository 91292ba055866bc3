import type { MissingJobs } from '@earlybell/domain/contract/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { describeHidden } from '@/utils/offer-text';
import { HiddenJobs } from './hidden-jobs';
import { useRemedies } from './use-remedies';

const openPreferences = (): void => router.navigate('/preferences');

export function NoOffers({ missing }: { missing: MissingJobs }): ReactElement {
  const remedies = useRemedies(missing);
  const farther = describeHidden(missing, 'your').find(({ filter }) => filter === 'distance');
  const canWiden = missing.widerMiles > missing.maxDistanceMiles;

  if (!missing.hasHomeBase) {
    return (
      <EmptyState
        icon="home-outline"
        title="Set your home base to see jobs"
        message="Jobs and alerts are matched by their distance from it."
        action={{ label: 'Set home base', onPress: openPreferences }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="briefcase-outline"
        title="No open jobs match your filters"
        message={farther?.line ?? 'New jobs appear here as they come.'}
        action={
          canWiden ? remedies.distance : { label: 'Change preferences', onPress: openPreferences }
        }
      />
      <HiddenJobs missing={{ ...missing, hiddenBy: { ...missing.hiddenBy, distance: 0 } }} />
    </>
  );
}
