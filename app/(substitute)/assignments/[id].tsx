import { formatClass } from '@earlybell/domain/format';
import { punchOnOffer } from '@earlybell/domain/punches';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AssignmentDetails } from '@/components/assignments/assignment-details';
import { AssignmentStatus } from '@/components/assignments/assignment-status';
import { PunchControl } from '@/components/assignments/punch-control';
import { PunchTroubles } from '@/components/assignments/punch-troubles';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { FailureBanner } from '@/components/ui/failure-banner';
import { HeroCard } from '@/components/ui/hero-card';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { refreshAssignments, useAssignment } from '@/hooks/api/assignments';
import { useNow } from '@/hooks/device/use-now';
import { useQueuedPunches, withQueuedPunches } from '@/hooks/punches/use-queued-punches';
import { formatJobDay, formatJobTimes } from '@/utils/job-text';

export default function AssignmentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const query = useAssignment(id);
  const queue = useQueuedPunches();
  const assignment = query.data && withQueuedPunches(query.data, queue);
  const job = assignment?.job;
  const nextPunch = assignment && punchOnOffer(assignment, now);

  return (
    <Screen
      title="Assignment"
      back="/assignments"
      actions={assignment && <AssignmentStatus assignment={assignment} now={now} />}
      hero={
        job && (
          <HeroCard
            overline={[formatJobDay(job, now), formatJobTimes(job)]}
            title={job.school.name}
            subtitle={`${formatClass(job)}\n${job.school.address}`}
          />
        )
      }
      banner={
        <OfflineBanner message="Punches are saved on this phone and sent when you reconnect." />
      }
      footer={job && nextPunch && <PunchControl job={job} type={nextPunch} now={now} />}
    >
      {assignment && query.fetchStatus === 'idle' && (
        <FailureBanner error={query.error} onRetry={refreshAssignments} />
      )}
      <PunchTroubles jobId={id} />
      <QueryState query={{ ...query, data: assignment }}>
        {(loaded) => <AssignmentDetails key={id} assignment={loaded} now={now} />}
      </QueryState>
    </Screen>
  );
}
