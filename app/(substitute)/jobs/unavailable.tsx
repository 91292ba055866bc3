import type { ReactElement } from 'react';
import { OfferList } from '@/components/offers/offer-list';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useOffers } from '@/hooks/api/offers';

export default function UnavailableJobsScreen(): ReactElement {
  const offers = useOffers({ onUnavailableDates: true });
  return (
    <Screen
      title="On your unavailable dates"
      back="/jobs"
      scroll={false}
      banner={<OfflineBanner updatedAt={offers.dataUpdatedAt} />}
    >
      <OfferList
        offers={offers}
        footer={
          <Text variant="label" className="text-center">
            Open a job to free its date and accept it.
          </Text>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title="Your calendar hides no jobs"
            message="Go back to see the ones that you can take."
          />
        }
      />
    </Screen>
  );
}
