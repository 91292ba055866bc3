import { addDays } from '@earlybell/domain/calendar-date';
import { newJob, postingDates } from '@earlybell/domain/contract/dispatch';
import { school, type Job } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { dateAt, wallTimeAt } from '@earlybell/domain/school-time';
import { z } from 'zod';
import { pickedSubstitute } from '@/components/dispatch-job/substitute-picker';
import { timesAndNotes, typedTimesAndNotes } from '@/components/dispatch-job/times-and-notes';
import { deviceZone } from '@/utils/job-text';

export const jobForm = timesAndNotes.extend({
  school: school.nullable().pipe(z.object(school.shape, 'Choose a school from the list.')),
  subject: newJob.shape.subject,
  grade: newJob.shape.grade,
  dates: postingDates,
  /** Absent unless dispatch has chosen to assign the job. */
  assignee: pickedSubstitute.optional(),
});
export type TypedJob = z.input<typeof jobForm>;

// A school that calls in the morning needs someone today, and one that calls later, tomorrow.
function likelyDate(now: Instant): string {
  const today = dateAt(now, deviceZone());
  return wallTimeAt(now, deviceZone()) < '12:00' ? today : addDays(today, 1);
}

/** An empty form, or one filled in like an earlier job. */
export const startingValues = (now: Instant, like?: Job): TypedJob => ({
  ...typedTimesAndNotes(like),
  school: like?.school ?? null,
  subject: like?.subject ?? '',
  grade: like?.grade ?? '',
  dates: [like && like.endsAt > now ? like.date : likelyDate(now)],
});
