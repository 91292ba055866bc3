import type { Job } from '@earlybell/domain/contract/shapes';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useToast } from '@/components/ui/toast';
import { useDismissCancellations, useUpcomingAssignments } from '@/hooks/api/assignments';
import { describeCancellation } from '@/utils/cancellation-text';

function CancellationBanner({ days, message }: { days: Job[]; message: string }): ReactElement {
  const dismiss = useDismissCancellations();
  const toast = useToast();
  return (
    <Banner
      tone="danger"
      icon="close-circle-outline"
      lead="Assignment cancelled."
      message={message}
      onDismiss={() =>
        dismiss.mutate(
          { body: { jobIds: days.map((day) => day.id) } },
          { onError: (error) => toast.error(error.message) },
        )
      }
    />
  );
}

/** One banner for each posting with cancelled days ahead, until the substitute dismisses it. */
export function CancellationBanners(): ReactNode {
  const upcoming = (useUpcomingAssignments().data ?? []).map(({ job }) => job);
  const unseen = upcoming.filter((job) => job.status === 'cancelled' && !job.cancellationSeen);
  return unseen.map((job) => {
    const days = unseen.filter(({ postingId }) => postingId === job.postingId);
    if (job !== days[0]) return null;
    const message = describeCancellation(job, days, upcoming);
    return <CancellationBanner key={job.id} days={days} message={message} />;
  });
}
