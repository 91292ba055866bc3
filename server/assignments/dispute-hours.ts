import type { Assignment } from '@earlybell/domain/contract/shapes';
import { punchInOpensAt } from '@earlybell/domain/punches';
import { ruleRefusal } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { timesheets } from '../db/schema';
import { announce } from '../live/announce';
import { refreshTimesheets } from '../timesheets/refresh-timesheets';
import { findAssignment, lockAssignment, type AssignmentKey } from './own-assignment';

/** An approved timesheet goes back to pending, or dispatch would never see the note. */
export const disputeHours = (
  { db, clock }: Context,
  key: AssignmentKey,
  note: string,
): Promise<Assignment> =>
  db.transaction(async (tx) => {
    const now = clock.now();
    const { job } = await lockAssignment(tx, key, now);
    if (now < punchInOpensAt(job)) {
      throw ruleRefusal('not_started', 'This assignment has not started, so it has no hours yet.');
    }
    await tx
      .update(timesheets)
      .set({ disputeNote: note, status: 'pending', approvedBy: null })
      .where(eq(timesheets.jobId, job.id));
    await refreshTimesheets(tx, [job.id]);
    await announce(tx, { kind: 'hours', jobIds: [job.id] });
    return findAssignment(tx, key, now);
  });
