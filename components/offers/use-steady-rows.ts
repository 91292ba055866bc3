import type { Offer } from '@earlybell/domain/contract/shapes';
import { useEffect, useState } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

// A browser decides what was tapped only after the finger has lifted, and it reports no lift from
// something that has left the page meanwhile.
const HOLD_MS = { down: 10_000, lifted: 400 };
const TOP_PX = 24;

interface Listing {
  items: Offer[];
  /** Changes with a fetch, and not with a live update. */
  dataUpdatedAt: number;
}

interface SteadyRows {
  rows: Offer[];
  /** Jobs that arrived while the list was scrolled. */
  waiting: Offer[];
  showWaiting: () => void;
  touchHandlers: ViewProps;
  onScroll: ScrollViewProps['onScroll'];
}

/** Keeps live updates from moving a row that is being touched or read. */
export function useSteadyRows({ items, dataUpdatedAt }: Listing): SteadyRows {
  const [finger, setFinger] = useState<'down' | 'lifted' | 'away'>('away');
  const [scrolled, setScrolled] = useState(false);
  const [settled, setSettled] = useState<Listing>({ items, dataUpdatedAt });

  useEffect(() => {
    if (finger === 'away') return;
    const timer = setTimeout(() => setFinger('away'), HOLD_MS[finger]);
    return () => clearTimeout(timer);
  }, [finger]);

  const fetched = dataUpdatedAt !== settled.dataUpdatedAt;
  const shown = new Set(settled.items.map((offer) => offer.postingId));
  const holding = scrolled && shown.size > 0 && !fetched;
  const mustWait = (offer: Offer): boolean => holding && !shown.has(offer.postingId);
  const rows =
    finger === 'away' || fetched ? items.filter((offer) => !mustWait(offer)) : settled.items;

  const changed =
    rows.length !== settled.items.length || rows.some((row, index) => row !== settled.items[index]);
  if (fetched || changed) setSettled({ items: rows, dataUpdatedAt });

  return {
    rows: settled.items,
    waiting: items.filter(mustWait),
    showWaiting: () => setSettled({ items, dataUpdatedAt }),
    touchHandlers: {
      onTouchStart: () => setFinger('down'),
      onTouchEnd: () => setFinger('lifted'),
      onTouchCancel: () => setFinger('lifted'),
    },
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TOP_PX),
  };
}
