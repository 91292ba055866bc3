import type { Job } from '@earlybell/domain/contract/shapes';
import { formatCount, formatDate } from '@earlybell/domain/format';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useToast } from '@/components/ui/toast';
import { useDismissCancellations, useUpcomingAssignments } from '@/hooks/api/assignments';

function CancellationBanner({ first, days }: { first: Job; days: Job[] }): ReactElement {
  const dismiss = useDismissCancellations();
  const toast = useToast();
  const laterDays = days.length > 1 ? ` and ${formatCount(days.length - 1, 'later day')}` : '';
  const reason = first.cancelReason ? ` Reason: ${first.cancelReason}` : '';
  return (
    <Banner
      tone="danger"
      icon="close-circle-outline"
      lead="Assignment cancelled."
      message={`Don’t go to ${first.school.name} on ${formatDate(first.date, 'long')}${laterDays}.${reason}`}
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
  const unseen = (useUpcomingAssignments().data ?? [])
    .map(({ job }) => job)
    .filter((job) => job.status === 'cancelled' && !job.cancellationSeen);
  return unseen.map((job) => {
    const days = unseen.filter(({ postingId }) => postingId === job.postingId);
    return job === days[0] && <CancellationBanner key={job.id} first={job} days={days} />;
  });
}
