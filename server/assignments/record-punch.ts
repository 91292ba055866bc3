import type { NewPunch } from '@earlybell/domain/contract/assignments';
import type { Assignment } from '@earlybell/domain/contract/shapes';
import { applyPunch } from '@earlybell/domain/punches';
import { notFound, Refusal } from '@earlybell/domain/refusal';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/database';
import { violates } from '../db/errors';
import { jobs, punches, timesheets } from '../db/schema';
import { announce } from '../live/announce';
import { setSummary, summarise } from '../timesheets/refresh-timesheets';
import { findAssignment, lockAssignment } from './own-assignment';

const given = (name: string): SQL => sql`${sql.placeholder(name)}`;

// One statement stores the punch and what it does to the job and the timesheet.
const savePunch = prepared((db) => {
  const punch = db.insert(punches).values({
    id: given('id'),
    jobId: given('jobId'),
    personId: given('personId'),
    type: given('type'),
    at: given('at'),
    lat: given('lat'),
    lng: given('lng'),
    source: given('source'),
    counted: given('counted'),
    arrivedAfterEdit: given('arrivedAfterEdit'),
    receivedAt: given('receivedAt'),
  });
  const job = db
    .update(jobs)
    .set({ status: given('jobStatus') })
    .where(and(eq(jobs.id, given('jobId')), ne(jobs.status, given('jobStatus'))));
  return db
    .with(db.$with('punch').as(punch), db.$with('job').as(job))
    .update(timesheets)
    .set({ status: 'pending', approvedBy: null, ...setSummary(given) })
    .where(eq(timesheets.jobId, given('jobId')))
    .prepare('save_punch');
});

const addPunch = (
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  personId: string,
  made: NewPunch,
): Promise<Assignment> =>
  db.transaction(async (tx) => {
    const now = clock.now();
    const key = { personId, jobId: made.jobId };
    const before = await lockAssignment(tx, key, now);
    const after = applyPunch(before, made, now);
    if (after === before) return before;

    await savePunch(tx).execute({
      ...key,
      ...after.punches.find((punch) => punch.id === made.id),
      ...summarise(after.job, after.punches, after.timesheet.disputeNote),
      jobStatus: after.job.status,
    });
    await announce(tx, { kind: 'hours', jobIds: [made.jobId] });
    return after;
  });

/** Safe to repeat: an id that is stored already changes nothing, whatever else is sent with it. */
export async function recordPunch(
  context: Pick<Context, 'db' | 'clock'>,
  personId: string,
  made: NewPunch,
): Promise<Assignment> {
  try {
    return await addPunch(context, personId, made);
  } catch (error) {
    if (!(error instanceof Refusal) && !violates(error, 'punches_pkey')) throw error;
    // Only now is the id looked for on other jobs, which spares the usual punch a round trip.
    const [stored] = await context.db.select().from(punches).where(eq(punches.id, made.id));
    if (!stored) throw error;
    if (stored.personId !== personId) throw notFound('punch');
    return findAssignment(context.db, stored, context.clock.now());
  }
}
