import { flagNames, type Flag, type Job, type Punch, type School } from './contract/shapes';
import { milesBetween } from './distance';
import { minutesOf, pairsOf } from './hours';
import { addMinutes, minutesBetween, toInstant, type Instant } from './instant';

/** How long after a job's end a punch-out is still expected. */
export const PUNCH_OUT_GRACE_MINUTES = 4 * 60;
const OFF_SCHEDULE_MINUTES = 60;
const SENT_LATE_MINUTES = 15;
const OFF_SITE_MILES = 1;
const AT_ONCE = toInstant(0);

interface WorkRecord {
  job: Pick<Job, 'status' | 'startsAt' | 'endsAt' | 'school'>;
  punches: readonly Punch[];
  disputed: boolean;
}

/** Null when the punch has no position, or the school's own is only its ZIP's centre. */
export function milesFromSchool(
  { lat, lng }: Pick<Punch, 'lat' | 'lng'>,
  school: School,
): number | null {
  if (lat === null || lng === null || school.approximate) return null;
  return milesBetween({ lat, lng }, school);
}

/** From when each flag shows if nothing changes, so that no scheduled task has to raise one. */
function flagOnsets({ job, punches, disputed }: WorkRecord): Record<Flag, Instant | false> {
  const pairs = pairsOf(punches);
  const fromPhone = punches.filter((punch) => punch.counted && punch.source === 'device');
  const cancelled = job.status === 'cancelled';
  const deadline = addMinutes(job.endsAt, PUNCH_OUT_GRACE_MINUTES);
  const minutesOff = Math.abs(minutesOf(pairs) - minutesBetween(job.startsAt, job.endsAt));
  const sentLate = (punch: Punch): boolean =>
    minutesBetween(punch.at, punch.receivedAt) > SENT_LATE_MINUTES;
  const offSite = (punch: Punch): boolean =>
    (milesFromSchool(punch, job.school) ?? 0) > OFF_SITE_MILES;
  const workedAnyway = cancelled && fromPhone.length > 0;

  return {
    missing_punch_out: pairs.at(-1)?.out === null && deadline,
    no_punches: pairs.length === 0 && !cancelled && deadline,
    disputed: disputed && AT_ONCE,
    conflict: (workedAnyway || punches.some((punch) => punch.arrivedAfterEdit)) && AT_ONCE,
    late_punch_out: pairs.some(({ out }) => out !== null && out > deadline) && AT_ONCE,
    off_site: fromPhone.some(offSite) && AT_ONCE,
    off_schedule:
      (pairs.length > 0 || !cancelled) && minutesOff > OFF_SCHEDULE_MINUTES && job.endsAt,
    sent_late: fromPhone.some(sentLate) && AT_ONCE,
  };
}

/** The flags that show now, the most pressing first. */
export function flagsAt(record: WorkRecord, now: Instant): Flag[] {
  const onsets = flagOnsets(record);
  return flagNames.filter((flag) => onsets[flag] !== false && onsets[flag] <= now);
}

export const firstFlagOnset = (record: WorkRecord): Instant | null =>
  Object.values(flagOnsets(record))
    .filter((onset) => onset !== false)
    .sort()[0] ?? null;
