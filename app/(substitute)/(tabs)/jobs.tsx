import { formatName } from '@earlybell/domain/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CancellationBanners } from '@/components/assignments/cancellation-banners';
import { NextAssignmentHero } from '@/components/assignments/next-assignment-hero';
import { PunchTroubles } from '@/components/assignments/punch-troubles';
import { FilterBar } from '@/components/offers/filter-bar';
import { HiddenJobs } from '@/components/offers/hidden-jobs';
import { NoOffers } from '@/components/offers/no-offers';
import { OfferList } from '@/components/offers/offer-list';
import { useGreeting } from '@/components/offers/use-greeting';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Avatar } from '@/components/ui/avatar';
import { QueryState } from '@/components/ui/query-state';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { Touchable } from '@/components/ui/touchable';
import { useMissingJobs, useOffers } from '@/hooks/api/offers';
import { refresh } from '@/hooks/api/query-client';
import { useMe } from '@/hooks/auth/use-me';

const refreshScreen = (): Promise<void> => refresh('/jobs', '/assignments', '/preferences');

export default function JobsScreen(): ReactElement {
  const me = useMe();
  const greeting = useGreeting();
  const offers = useOffers();
  // The counts stand below the last row, so a long list need not ask for them.
  const missing = useMissingJobs({ enabled: offers.data !== undefined && !offers.hasNextPage });

  return (
    <Screen
      title="Jobs"
      eyebrow={greeting}
      scroll={false}
      actions={
        <>
          <RefreshButton refresh={refreshScreen} />
          <Touchable
            aria-label="Your profile"
            className="rounded-full"
            onPress={() => router.navigate('/settings')}
          >
            <Avatar name={formatName(me)} />
          </Touchable>
        </>
      }
      hero={<NextAssignmentHero />}
      banner={
        <>
          <OfflineBanner updatedAt={offers.dataUpdatedAt} />
          <PunchTroubles />
          <CancellationBanners />
        </>
      }
    >
      <OfferList
        offers={offers}
        onRefresh={refreshScreen}
        header={<FilterBar />}
        empty={<QueryState query={missing}>{(counts) => <NoOffers missing={counts} />}</QueryState>}
        footer={missing.data && <HiddenJobs missing={missing.data} />}
      />
    </Screen>
  );
}
