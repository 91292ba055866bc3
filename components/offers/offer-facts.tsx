import type { Offer } from '@earlybell/domain/contract/shapes';
import { formatCount, formatDate } from '@earlybell/domain/format';
import { spanOf } from '@earlybell/domain/school-time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContactDispatchButton } from '@/components/contact/contact-dispatch-button';
import { DayPlan } from '@/components/hours/day-plan';
import { DirectionsButton } from '@/components/travel/directions-button';
import { SchoolMapCard } from '@/components/travel/school-map-card';
import { DetailList } from '@/components/ui/detail-row';
import { NoteCard } from '@/components/ui/note-card';
import { SectionLabel } from '@/components/ui/section-label';
import { formatJobTimes } from '@/utils/job-text';
import { HideSchoolButton } from './hide-school-button';

function EachDay({ offer }: { offer: Offer }): ReactElement {
  const rows = offer.days.map((day) => ({
    label: formatDate(day.date),
    value: formatJobTimes({ ...offer, ...day, ...spanOf(day, offer.school.timeZone) }),
  }));
  return (
    <>
      <SectionLabel>{`${formatCount(rows.length, 'day')}, taken together`}</SectionLabel>
      <DetailList rows={rows} />
    </>
  );
}

export function OfferFacts({ offer }: { offer: Offer }): ReactElement {
  const { school, days, notes } = offer;

  return (
    <>
      <SchoolMapCard school={school} distanceMiles={offer.distanceMiles} />
      <DayPlan job={offer} firstOfSeveral={days.length > 1} />
      <NoteCard label="Notes from dispatch" note={notes} />
      {days.length > 1 && <EachDay offer={offer} />}
      <View className="flex-row flex-wrap gap-2.5">
        <DirectionsButton school={school} />
        <ContactDispatchButton className="grow" />
      </View>
      <HideSchoolButton schoolId={school.id} />
    </>
  );
}
