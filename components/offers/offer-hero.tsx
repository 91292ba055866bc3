import type { Standing } from '@earlybell/domain/accept';
import type { Offer } from '@earlybell/domain/contract/shapes';
import { formatGrade } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/hero-card';
import { Pill } from '@/components/ui/pill';
import type { StatusTone } from '@/constants/theme';
import { formatOfferDates, formatOfferTimes } from '@/utils/offer-text';

const pills: Record<Standing, { label: string; tone: StatusTone }> = {
  open: { label: 'Open', tone: 'info' },
  yours: { label: 'Assigned', tone: 'success' },
  filled: { label: 'Filled', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function StandingPill({ standing }: { standing: Standing }): ReactElement {
  return <Pill {...pills[standing]} />;
}

export function OfferHero({ offer }: { offer: Offer }): ReactElement {
  return (
    <HeroCard
      overline={`${offer.subject} · ${formatGrade(offer.grade)}`}
      title={offer.school.name}
      subtitle={[formatOfferDates(offer), formatOfferTimes(offer)]}
    />
  );
}
