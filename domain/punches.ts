// What a phone's punch does to an assignment. The server and the screen both decide it here.
import type { NewPunch } from './contract/assignments';
import type { Assignment, Punch } from './contract/shapes';
import { flagsAt, PUNCH_OUT_GRACE_MINUTES } from './flags';
import { formatDate, formatTime, formatTimeAt } from './format';
import { isPunchedIn, minutesOf, pairsOf } from './hours';
import { addMinutes, msBetween, type Instant, type Span } from './instant';
import { ruleRefusal, type Refusal } from './refusal';
import { dateAt } from './school-time';

const EARLY_MINUTES = 30;
const CLOCK_DRIFT_MINUTES = 5;

type Tap = Pick<Punch, 'type' | 'at'>;

export const punchInOpensAt = (job: Span): Instant => addMinutes(job.startsAt, -EARLY_MINUTES);

export const isInPunchWindow = (job: Span, at: Instant): boolean =>
  punchInOpensAt(job) <= at && at <= job.endsAt;

export const isUpcoming = ({ job, punches }: Assignment, now: Instant): boolean =>
  now < addMinutes(job.endsAt, isPunchedIn(punches) ? PUNCH_OUT_GRACE_MINUTES : 0);

/** Which button the assignment shows. Punch In is there all day, and waits for its window. */
export function punchOnOffer({ job, punches }: Assignment, now: Instant): Punch['type'] | null {
  if (isPunchedIn(punches)) return 'out';
  if (job.status === 'cancelled' || now > job.endsAt) return null;
  return isInPunchWindow(job, now) || dateAt(now, job.school.timeZone) === job.date ? 'in' : null;
}

/** Of assignments in order of their start, the one that the substitute will punch next. */
export function nextToPunch(assignments: Assignment[], now: Instant): Assignment | undefined {
  const upcoming = assignments.filter((assignment) => isUpcoming(assignment, now));
  return (
    upcoming.find(({ punches }) => isPunchedIn(punches)) ??
    upcoming.find(({ job }) => job.status === 'filled' && isInPunchWindow(job, now)) ??
    upcoming.find(({ job }) => job.status !== 'cancelled')
  );
}

/** Dispatch's edit already accounts for the time before it, so such a punch must not add to it. */
const predatesEdit = ({ timesheet }: Assignment, at: Instant): boolean =>
  timesheet.editedAt !== null && at < timesheet.editedAt;

export function punchRefusal(assignment: Assignment, tap: Tap, now: Instant): Refusal | null {
  const { job, punches } = assignment;
  if (tap.at > addMinutes(now, CLOCK_DRIFT_MINUTES)) {
    return ruleRefusal('clock_ahead', 'Your phone’s clock is ahead. Set its time to automatic.');
  }
  if (tap.type === 'in' && !isInPunchWindow(job, tap.at)) {
    const opens = formatTimeAt(punchInOpensAt(job), job.school.timeZone);
    return ruleRefusal(
      'outside_window',
      `Punch In works from ${opens} to ${formatTime(job.endTime)} on ${formatDate(job.date, 'long')}.`,
    );
  }
  if (predatesEdit(assignment, tap.at)) return null;
  if (tap.type === 'in' && isPunchedIn(punches)) {
    return ruleRefusal('already_punched_in', 'You were already punched in.');
  }
  if (tap.type === 'out' && !isPunchedIn(punches)) {
    return ruleRefusal('not_punched_in', 'You were not punched in.');
  }
  if (punches.some((punch) => punch.counted && punch.at > tap.at)) {
    return ruleRefusal('out_of_order', 'This punch is earlier than your last one.');
  }
  return null;
}

/** The assignment with this punch in it: the same object if it was there. Throws a `Refusal`. */
export function applyPunch(assignment: Assignment, made: NewPunch, now: Instant): Assignment {
  const { job, timesheet } = assignment;
  const { id, type, at, lat, lng } = made;
  if (assignment.punches.some((punch) => punch.id === id)) return assignment;
  const refusal = punchRefusal(assignment, made, now);
  if (refusal) throw refusal;

  const counted = !predatesEdit(assignment, at);
  const punch: Punch = {
    id,
    type,
    at,
    lat,
    lng,
    source: 'device',
    editReason: null,
    counted,
    arrivedAfterEdit: !counted,
    receivedAt: now,
  };
  const completes = counted && type === 'out' && job.status === 'filled';
  const worked = {
    job: { ...job, status: completes ? 'completed' : job.status },
    punches: [...assignment.punches, punch].sort((a, b) => msBetween(b.at, a.at)),
  };
  return {
    ...worked,
    timesheet: {
      ...timesheet,
      status: 'pending',
      minutesWorked: minutesOf(pairsOf(worked.punches)),
      flags: flagsAt({ ...worked, disputed: timesheet.disputeNote !== null }, now),
    },
  };
}
