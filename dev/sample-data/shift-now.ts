import { randomUUID } from 'node:crypto';
import { weekdayOf } from '@earlybell/domain/calendar-date';
import { assignmentRoutes } from '@earlybell/domain/contract/assignments';
import { dispatchRoutes } from '@earlybell/domain/contract/dispatch';
import { addMinutes, MS_PER_MINUTE, toInstant, type Instant } from '@earlybell/domain/instant';
import { isInPunchWindow } from '@earlybell/domain/punches';
import { dateAt, wallTimeAt } from '@earlybell/domain/school-time';
import type { Context } from '../../server/context';
import { dispatcher, substitutes } from './people';
import { sampleSchools, TOWN, townTime } from './schools';
import { act } from './steps';
import { FRIDAY } from './timetable';

const MINUTES_TO_TRY = 20;
const SHIFT_MINUTES = 120;
const QUARTER_HOUR_MS = 15 * MS_PER_MINUTE;

const earliest = (...times: Instant[]): Instant => times.reduce((a, b) => (a < b ? a : b));
const latest = (...times: Instant[]): Instant => times.reduce((a, b) => (a > b ? a : b));

/** Books Ana a short job around now, unless she has one that she can punch into for a while yet. */
export async function ensureShiftNow(context: Context): Promise<void> {
  const now = context.clock.now();
  const soon = addMinutes(now, MINUTES_TO_TRY);
  const { items } = await act(context, substitutes.ana, assignmentRoutes.list, { query: {} });
  const held = items.map(({ job }) => job).filter((job) => job.status !== 'cancelled');
  if (held.some((job) => isInPunchWindow(job, now) && job.endsAt > soon)) return;

  // A job cannot cross midnight, so just before it this one is tomorrow's first.
  const date = dateAt(soon, TOWN.timeZone);
  const startsAt = latest(
    toInstant(Date.parse(now) - (Date.parse(now) % QUARTER_HOUR_MS)),
    townTime(date, '00:00'),
    ...held.filter((job) => job.endsAt <= soon).map((job) => job.endsAt),
  );
  const endsAt = earliest(
    addMinutes(startsAt, SHIFT_MINUTES),
    townTime(date, '23:59'),
    ...held.filter((job) => job.endsAt > soon).map((job) => job.startsAt),
  );
  const group = weekdayOf(date) > FRIDAY ? 'The weekend reading club' : 'A small reading group';

  await act(context, dispatcher, dispatchRoutes.post, {
    body: {
      id: randomUUID(),
      schoolId: sampleSchools.mapleGrove.id,
      subject: 'Reading',
      grade: 'Grade 3',
      date,
      startTime: wallTimeAt(startsAt, TOWN.timeZone),
      endTime: wallTimeAt(endsAt, TOWN.timeZone),
      notes: `${group} meets in the library. Ring the bell at the side door.`,
      assignTo: substitutes.ana.employeeId,
    },
  });
}
