import type { BoardJob } from '@earlybell/domain/contract/board';
import { formatClass } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { formatStart } from '@/components/board/job-standing';
import { HeroCard } from '@/components/ui/hero-card';
import { useNow } from '@/hooks/device/use-now';
import { formatJobDay, formatJobTimes } from '@/utils/job-text';

export function JobHero({ job }: { job: BoardJob }): ReactElement {
  const now = useNow();
  const day = job.attention ? formatStart(job, now) : formatJobDay(job, now);
  return (
    <HeroCard
      overline={[day, formatJobTimes(job)]}
      title={job.school.name}
      subtitle={`${formatClass(job)}\n${job.school.address}`}
    />
  );
}
