import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { standingOf } from '@/components/board/job-standing';
import { JobHero } from '@/components/dispatch-job/job-hero';
import { JobSections } from '@/components/dispatch-job/job-sections';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Pill } from '@/components/ui/pill';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useJobRecord } from '@/hooks/api/board';

export default function DispatchJobScreen(): ReactElement {
  const record = useJobRecord(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title="Job"
      back="/dispatch"
      actions={record.data && <Pill {...standingOf(record.data)} />}
      hero={record.data && <JobHero job={record.data} />}
      banner={<OfflineBanner updatedAt={record.dataUpdatedAt} />}
      narrow
    >
      <QueryState query={record}>
        {(job) => (
          <JobSections key={job.id} job={job} onOpenJob={(id) => router.setParams({ id })} />
        )}
      </QueryState>
    </Screen>
  );
}
