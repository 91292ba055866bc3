import { formatClass } from '@earlybell/domain/format';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JobHero } from '@/components/dispatch-job/job-hero';
import { JobSections } from '@/components/dispatch-job/job-sections';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useJobRecord } from '@/hooks/api/board';

export default function DispatchJobScreen(): ReactElement {
  const record = useJobRecord(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title={record.data ? formatClass(record.data) : 'Job'}
      back="/dispatch"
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
