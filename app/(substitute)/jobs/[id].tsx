import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AcceptBar } from '@/components/offers/accept-bar';
import { AssignedReceipt } from '@/components/offers/assigned-receipt';
import { OfferFacts } from '@/components/offers/offer-facts';
import { OfferHero, StandingPill } from '@/components/offers/offer-hero';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useOffer } from '@/hooks/api/offers';

export default function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOffer(id);
  const offer = query.data;

  if (offer?.standing === 'yours') {
    return (
      <Screen key="receipt" title="Job" back="/jobs">
        <AssignedReceipt offer={offer} />
      </Screen>
    );
  }
  return (
    <Screen
      key={id}
      title="Job"
      back="/jobs"
      actions={offer && <StandingPill standing={offer.standing} />}
      hero={offer && <OfferHero offer={offer} />}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} message="Reconnect to accept." />}
      footer={offer && <AcceptBar offer={offer} />}
    >
      <QueryState query={query}>{(loaded) => <OfferFacts offer={loaded} />}</QueryState>
    </Screen>
  );
}
