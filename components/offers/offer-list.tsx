import type { Offer } from '@earlybell/domain/contract/shapes';
import { formatCount } from '@earlybell/domain/format';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type FlatList } from 'react-native';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import type { PagedQuery } from '@/hooks/api/route-hooks';
import { OfferRow } from './offer-row';
import { useSteadyRows } from './use-steady-rows';

type OfferListProps = {
  offers: PagedQuery<Offer>;
  onRefresh?: () => Promise<unknown>;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
};

export function OfferList({
  offers,
  onRefresh = offers.refetch,
  ...slots
}: OfferListProps): ReactElement {
  const list = useRef<FlatList<Offer>>(null);
  const { rows, waiting, showWaiting, touchHandlers, onScroll } = useSteadyRows(offers);

  function goToWaiting(): void {
    // The first new row has no place yet, so the list goes to the one above it.
    const index = offers.items.findIndex((offer) => waiting.includes(offer)) - 1;
    if (index < 0) list.current?.scrollToOffset({ offset: 0 });
    else list.current?.scrollToIndex({ index });
    showWaiting();
  }

  return (
    <View className="flex-1" {...touchHandlers}>
      <PagedList
        {...slots}
        ref={list}
        query={{ ...offers, refetch: onRefresh }}
        items={rows}
        keyOf={(offer) => offer.id}
        renderItem={(offer) => <OfferRow offer={offer} />}
        onScroll={onScroll}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
      />
      {waiting.length > 0 && (
        <Button
          label={`Show ${formatCount(waiting.length, 'new job')}`}
          icon="notifications"
          compact
          className="absolute top-3 self-center"
          onPress={goToWaiting}
        />
      )}
    </View>
  );
}
