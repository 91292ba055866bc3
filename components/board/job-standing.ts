// How a job stands, in the words of the board and of the job's page.
import type { BoardJob } from '@earlybell/domain/contract/board';
import type { JobStatus } from '@earlybell/domain/contract/shapes';
import { formatCount, formatDuration, formatName, formatTimeAt } from '@earlybell/domain/format';
import { minutesBetween, type Instant } from '@earlybell/domain/instant';
import type { StatusTone } from '@/constants/theme';
import { formatPunchTime } from '@/utils/punch-text';

type Standing = { label: string; tone: StatusTone };

export const statusLooks: Record<JobStatus, Standing> = {
  open: { label: 'Open', tone: 'info' },
  filled: { label: 'Filled', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function standingOf(job: BoardJob): Standing {
  if (job.attention === 'not_arrived') return { label: 'Not arrived', tone: 'danger' };
  if (job.status === 'filled' && job.firstInAt) {
    return { label: `In ${formatTimeAt(job.firstInAt, job.school.timeZone)}`, tone: 'success' };
  }
  return statusLooks[job.status];
}

/** "starts in 18 min" or "started 12 min ago". */
export function formatStart({ startsAt }: BoardJob, now: Instant): string {
  const minutes = Math.ceil(minutesBetween(now, startsAt));
  if (minutes === 0) return 'starts now';
  const apart = Math.abs(minutes);
  const span = apart < 60 ? `${apart} min` : formatDuration(apart);
  return minutes > 0 ? `starts in ${span}` : `started ${span} ago`;
}

/** Who has the job or, while it is open, how many have heard of it. */
export function formatCover(job: BoardJob): string {
  if (job.alerted !== null) return `${formatCount(job.alerted, 'substitute')} alerted`;
  if (!job.acceptedBy) return '';
  const name = formatName(job.acceptedBy);
  return job.firstInAt ? `${name} · punched in ${formatPunchTime(job.firstInAt, job)}` : name;
}
