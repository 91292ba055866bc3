import type { Job } from '@earlybell/domain/contract/shapes';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { DiscardDialog } from '@/components/ui/discard-dialog';
import { FailureBanner } from '@/components/ui/failure-banner';
import { useJobRecord } from '@/hooks/api/board';

type PostAgainProps = { jobId: string; halfTyped: boolean; onCopy: (job: Job) => void };

/** Hands over the job to copy, asking first if that would replace one that is being typed. */
export function PostAgain({ jobId, halfTyped, onCopy }: PostAgainProps): ReactNode {
  const { data: job, error, refetch } = useJobRecord(jobId);

  // The address takes a moment to follow.
  const [settled, setSettled] = useState(false);

  function settle(model?: Job): void {
    setSettled(true);
    router.setParams({ like: undefined });
    if (model) onCopy(model);
  }

  useEffect(() => {
    if (job && !halfTyped && !settled) settle(job);
  });

  if (!job) return <FailureBanner error={error} onRetry={refetch} />;
  return (
    halfTyped &&
    !settled && (
      <DiscardDialog
        message={`The job that you were typing is not published. A copy of the one at ${job.school.name} would replace it.`}
        onDiscard={() => settle(job)}
        onKeep={settle}
      />
    )
  );
}
