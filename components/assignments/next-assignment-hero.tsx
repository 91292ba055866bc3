import type { Assignment } from '@earlybell/domain/contract/shapes';
import { formatClass } from '@earlybell/domain/format';
import { pairsOf } from '@earlybell/domain/hours';
import type { Instant } from '@earlybell/domain/instant';
import { isInPunchWindow, nextToPunch } from '@earlybell/domain/punches';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HeroCard } from '@/components/ui/hero-card';
import { useUpcomingAssignments } from '@/hooks/api/assignments';
import { useNow } from '@/hooks/device/use-now';
import { useQueuedPunches, withQueuedPunches } from '@/hooks/punches/use-queued-punches';
import { formatJobDay, formatJobTimes } from '@/utils/job-text';
import { formatPunchTime } from '@/utils/punch-text';

function describeMoment({ job, punches }: Assignment, now: Instant): string {
  const last = pairsOf(punches).at(-1);
  if (last?.out) return `Punched out · ${formatPunchTime(last.out, job)}`;
  if (last) return `Punched in · ${formatPunchTime(last.in, job)}`;
  if (isInPunchWindow(job, now)) return 'Time to punch in';
  return `Next assignment · ${formatJobDay(job, now)}`;
}

/** Leads to the assignment that needs the next punch. */
export function NextAssignmentHero(): ReactNode {
  const now = useNow();
  const queue = useQueuedPunches();
  const upcoming = useUpcomingAssignments().data ?? [];
  const next = nextToPunch(
    upcoming.map((assignment) => withQueuedPunches(assignment, queue)),
    now,
  );
  if (!next) return null;
  return (
    <HeroCard
      overline={describeMoment(next, now)}
      title={next.job.school.name}
      subtitle={[formatJobTimes(next.job), formatClass(next.job)]}
      onPress={() => router.navigate(`/assignments/${next.job.id}`)}
    />
  );
}
