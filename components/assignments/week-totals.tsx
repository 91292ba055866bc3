import { addDays, mondayOf, type CalendarDate } from '@earlybell/domain/calendar-date';
import type { WeekHours } from '@earlybell/domain/contract/assignments';
import { formatDate, formatDuration } from '@earlybell/domain/format';
import { substituteToday } from '@earlybell/domain/school-time';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Facts } from '@/components/ui/facts';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useWeeklyHours } from '@/hooks/api/assignments';
import { useNow } from '@/hooks/device/use-now';

const formatTotal = (week: WeekHours): string =>
  formatDuration(week.approvedMinutes + week.pendingMinutes);

function formatSplit(week: WeekHours): string[] {
  const parts = Object.entries({
    approved: week.approvedMinutes,
    pending: week.pendingMinutes,
  }).filter(([, minutes]) => minutes > 0);
  return parts.map(
    ([status, minutes]) => `${parts.length > 1 ? formatDuration(minutes) : 'All'} ${status}`,
  );
}

export function ThisWeekHero(): ReactNode {
  const now = useNow();
  const { data } = useWeeklyHours();
  if (!data) return null;
  const thisMonday = mondayOf(substituteToday(now, data.homeTimeZone));
  const week = data.weeks.find(({ monday }) => monday === thisMonday);
  return (
    <HeroCard
      overline="This week"
      title={week ? `${formatTotal(week)} worked` : 'No hours yet'}
      subtitle={week ? formatSplit(week) : 'They add up here each time you punch out.'}
    />
  );
}

type WeekHeadingProps = { monday: CalendarDate; weeks?: WeekHours[] };

export function WeekHeading({ monday, weeks }: WeekHeadingProps): ReactElement {
  const week = weeks?.find((worked) => worked.monday === monday);
  return (
    <View className="pb-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          variant="overline"
          headingLevel={2}
        >{`${formatDate(monday, 'monthDay')} – ${formatDate(addDays(monday, 6), 'withYear')}`}</Text>
        {week && <Text variant="strong">{formatTotal(week)}</Text>}
      </View>
      {week && <Facts variant="caption" facts={formatSplit(week)} />}
    </View>
  );
}
