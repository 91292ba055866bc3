import { overlapRefusal } from '@earlybell/domain/accept';
import type { Offer } from '@earlybell/domain/contract/shapes';
import { formatCount, formatDate, formatGrade, formatMiles } from '@earlybell/domain/format';
import { minutesBetween } from '@earlybell/domain/instant';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { DateTile } from '@/components/ui/date-tile';
import { Facts } from '@/components/ui/facts';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useFromClock } from '@/hooks/device/use-now';
import { formatOfferDays, formatOfferTimes } from '@/utils/offer-text';

const NEW_FOR_MINUTES = 30;

export const OfferRow = memo(function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const { id, school, subject, grade, date, days, distanceMiles, overlapDate, openedAt } = offer;
  const day = useFromClock((now) => formatOfferDays(offer, now));
  const isNew = useFromClock((now) => minutesBetween(openedAt, now) < NEW_FOR_MINUTES);
  return (
    <Card className="gap-2" onPress={() => router.navigate(`/jobs/${id}`)}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <DateTile month={formatDate(date, 'month')} day={formatDate(date, 'day')} />
        <View className="shrink grow basis-[7rem]">
          <Text variant="strong">{school.name}</Text>
          <Text variant="label">{`${subject} · ${formatGrade(grade)}`}</Text>
          <Facts variant="caption" facts={[day, formatOfferTimes(offer)]} />
        </View>
        <View className="items-end gap-1">
          {distanceMiles !== null && (
            <Text variant="strong" tone="info">
              {formatMiles(distanceMiles)}
            </Text>
          )}
          {isNew && <Pill label="New" tone="info" />}
          {days.length > 1 && <Pill label={formatCount(days.length, 'day')} />}
        </View>
      </View>
      {overlapDate ? (
        <Text variant="caption" tone="warning" weight="medium">
          {overlapRefusal(overlapDate, 'your').message}
        </Text>
      ) : null}
    </Card>
  );
});
