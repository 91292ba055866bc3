import type { When } from '@earlybell/domain/contract/assignments';
import { useState, type ReactElement } from 'react';
import { AssignmentList } from '@/components/assignments/assignment-list';
import { CancellationBanners } from '@/components/assignments/cancellation-banners';
import { PunchTroubles } from '@/components/assignments/punch-troubles';
import { ThisWeekHero } from '@/components/assignments/week-totals';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { refreshAssignments, useUpcomingAssignments } from '@/hooks/api/assignments';
import { useOnline } from '@/hooks/device/use-online';
import { usePullToRefresh } from '@/hooks/device/use-pull-to-refresh';

const segments = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export default function AssignmentsScreen(): ReactElement {
  const [when, setWhen] = useState<When>('upcoming');
  const online = useOnline();
  const { refreshing, onRefresh } = usePullToRefresh(refreshAssignments);
  const toWork = useUpcomingAssignments().data?.filter(({ job }) => job.status !== 'cancelled');

  return (
    <Screen
      title="Assignments"
      eyebrow={toWork?.length ? `${toWork.length} upcoming` : 'Your days and hours'}
      actions={
        <IconButton
          icon="refresh"
          label="Refresh"
          busy={refreshing && online}
          disabled={!online}
          onPress={onRefresh}
        />
      }
      hero={<ThisWeekHero />}
      scroll={false}
    >
      <AssignmentList
        when={when}
        header={
          <>
            <PunchTroubles />
            <CancellationBanners />
            <UnderlineTabs tabs={segments} value={when} onChange={setWhen} />
          </>
        }
      />
    </Screen>
  );
}
