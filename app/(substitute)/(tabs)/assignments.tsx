import type { When } from '@earlybell/domain/contract/assignments';
import { useState, type ReactElement } from 'react';
import { AssignmentList } from '@/components/assignments/assignment-list';
import { CancellationBanners } from '@/components/assignments/cancellation-banners';
import { PunchTroubles } from '@/components/assignments/punch-troubles';
import { ThisWeekHero } from '@/components/assignments/week-totals';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import {
  refreshAssignments,
  usePastAssignments,
  useUpcomingAssignments,
} from '@/hooks/api/assignments';

const segments = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export default function AssignmentsScreen(): ReactElement {
  const [when, setWhen] = useState<When>('upcoming');
  const lists = { upcoming: useUpcomingAssignments(), past: usePastAssignments() };
  const toWork = lists.upcoming.data?.filter(({ job }) => job.status !== 'cancelled');

  return (
    <Screen
      title="Assignments"
      eyebrow={toWork?.length ? `${toWork.length} upcoming` : 'Your days and hours'}
      actions={<RefreshButton refresh={refreshAssignments} />}
      hero={<ThisWeekHero />}
      banner={
        <>
          <OfflineBanner updatedAt={lists[when].dataUpdatedAt} />
          <PunchTroubles />
          <CancellationBanners />
        </>
      }
      scroll={false}
    >
      <AssignmentList
        when={when}
        header={<UnderlineTabs tabs={segments} value={when} onChange={setWhen} />}
      />
    </Screen>
  );
}
