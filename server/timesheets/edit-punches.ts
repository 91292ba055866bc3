import { randomUUID } from 'node:crypto';
import { punchTypes } from '@earlybell/domain/contract/shapes';
import type { PunchEdit, TimesheetDetail } from '@earlybell/domain/contract/timesheets';
import { formatDuration } from '@earlybell/domain/format';
import { minutesOf } from '@earlybell/domain/hours';
import { findPairProblem } from '@earlybell/domain/punch-edit';
import { invalidField, notFound } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { jobs, punches, timesheets } from '../db/schema';
import { recordHistory } from '../jobs/history';
import { lockJobs } from '../jobs/job-rows';
import { announce } from '../live/announce';
import { readTimesheet } from './list-timesheets';
import { refreshTimesheets } from './refresh-timesheets';

/** Replaces a timesheet's pairs. The earlier punches stay on record, uncounted. */
export const editPunches = (
  { db, clock }: Context,
  dispatcherId: string,
  jobId: string,
  { pairs, reason }: PunchEdit,
): Promise<TimesheetDetail> =>
  db.transaction(async (tx) => {
    const [job] = await lockJobs(tx, eq(jobs.id, jobId));
    if (!job?.holderId) throw notFound('timesheet');
    const now = clock.now();
    const problem = findPairProblem(pairs, now);
    if (problem) throw invalidField('pairs', `Pair ${problem.index + 1}: ${problem.message}`);

    await tx
      .update(punches)
      .set({ counted: false, arrivedAfterEdit: false })
      .where(eq(punches.jobId, jobId));
    const edit = {
      jobId,
      personId: job.holderId,
      source: 'dispatcher_edit',
      editReason: reason,
      editedBy: dispatcherId,
      receivedAt: now,
    } as const;
    const entered = pairs.flatMap((pair) =>
      punchTypes.flatMap((type) => {
        const at = pair[type];
        return at ? { ...edit, id: randomUUID(), type, at } : [];
      }),
    );
    if (entered.length > 0) await tx.insert(punches).values(entered);

    await tx
      .update(timesheets)
      .set({
        status: 'pending',
        approvedBy: null,
        editedAt: now,
        editReason: reason,
        disputeNote: null,
      })
      .where(eq(timesheets.jobId, jobId));
    if (job.status === 'filled' && pairs.some((pair) => pair.out)) {
      await tx.update(jobs).set({ status: 'completed' }).where(eq(jobs.id, jobId));
    }
    await refreshTimesheets(tx, [jobId]);
    await recordHistory(tx, [jobId], {
      action: 'changed',
      actorId: dispatcherId,
      detail: `Hours set to ${formatDuration(minutesOf(pairs))}: ${reason}`,
      at: now,
    });
    await announce(tx, { kind: 'hours', jobIds: [jobId] });
    return readTimesheet(tx, jobId, now);
  });
