import type { Offer } from '@earlybell/domain/contract/shapes';
import { formatCount, formatDate, formatDuration, formatTimeAt } from '@earlybell/domain/format';
import { minutesBetween } from '@earlybell/domain/instant';
import { punchInOpensAt } from '@earlybell/domain/punches';
import { spanOf } from '@earlybell/domain/school-time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContactDispatchButton } from '@/components/contact/contact-dispatch-button';
import { DirectionsButton } from '@/components/travel/directions-button';
import { SchoolMapCard } from '@/components/travel/school-map-card';
import { DetailList } from '@/components/ui/detail-row';
import { NoteCard } from '@/components/ui/note-card';
import { SectionLabel } from '@/components/ui/section-label';
import { formatJobTimes, withZone } from '@/utils/job-text';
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
  const length = formatDuration(minutesBetween(offer.startsAt, offer.endsAt));
  const punchInFrom = formatTimeAt(punchInOpensAt(offer), school.timeZone);
  return (
    <>
      <SchoolMapCard school={school} distanceMiles={offer.distanceMiles} />
      <DetailList
        rows={[
          { label: days.length > 1 ? 'Length of first day' : 'Length', value: length },
          { label: 'Punch in from', value: withZone(punchInFrom, offer) },
        ]}
      />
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
