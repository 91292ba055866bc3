import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Backlog } from '@earlybell/domain/contract/timesheets';
import { formatCount } from '@earlybell/domain/format';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';

type OlderPendingBannerProps = { older: Backlog; onShow: (from: CalendarDate) => void };

export function OlderPendingBanner({
  older: { pending, from },
  onShow,
}: OlderPendingBannerProps): ReactNode {
  if (!from) return null;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      message={`${formatCount(pending, 'older timesheet is', 'older timesheets are')} still pending.`}
      action={{ label: 'Show', onPress: () => onShow(from) }}
    />
  );
}
