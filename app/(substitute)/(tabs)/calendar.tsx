import { substituteToday } from '@earlybell/domain/school-time';
import type { ReactElement } from 'react';
import { AvailabilityMonth } from '@/components/calendar/availability-month';
import { SeveralDays } from '@/components/calendar/several-days';
import { WeekdaysOff } from '@/components/calendar/weekdays-off';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { usePreferences } from '@/hooks/api/preferences';
import { useNow } from '@/hooks/device/use-now';

export default function CalendarScreen(): ReactElement {
  const preferences = usePreferences();
  const today = substituteToday(useNow(), preferences.data?.homeTimeZone ?? null);
  return (
    <Screen
      title="Calendar"
      eyebrow="Tap a date to mark it unavailable"
      banner={<OfflineBanner message="Reconnect to change dates." />}
    >
      <QueryState query={preferences}>
        {({ weekdaysOff }) => (
          <>
            <AvailabilityMonth today={today} />
            <WeekdaysOff saved={weekdaysOff} />
            <SeveralDays today={today} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
