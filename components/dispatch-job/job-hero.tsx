import type { BoardJob } from '@earlybell/domain/contract/board';
import type { ReactElement } from 'react';
import { formatStart, standingOf } from '@/components/board/job-standing';
import { HeroCard } from '@/components/ui/hero-card';
import { useNow } from '@/hooks/device/use-now';
import { formatJobDay, formatJobTimes } from '@/utils/job-text';

export function JobHero({ job }: { job: BoardJob }): ReactElement {
  const now = useNow();
  const { label } = standingOf(job);
  return (
    <HeroCard
      overline={job.attention ? `${label} · ${formatStart(job, now)}` : label}
      title={job.school.name}
      subtitle={`${formatJobDay(job, now)} · ${formatJobTimes(job)}\n${job.school.address}`}
    />
  );
}
