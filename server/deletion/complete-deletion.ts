import type { DeletionRequest } from '@earlybell/domain/contract/deletion';
import { eq } from 'drizzle-orm';
import { eraseAccess } from '../accounts/erase-access';
import { anyMessageTo } from '../alerts/message-facts';
import type { Context } from '../context';
import { isAnyOf } from '../db/conditions';
import type { Transaction } from '../db/database';
import {
  deletionRequests,
  employees,
  freedDates,
  hiddenSchools,
  jobs,
  messages,
  preferences,
  punches,
  unavailableDates,
} from '../db/schema';
import { lockJobs } from '../jobs/job-rows';
import { deactivateEmployee } from '../roster/deactivate-employee';
import { lockEmployee } from '../roster/employee-rows';
import { refreshTimesheets } from '../timesheets/refresh-timesheets';
import { getRequest } from './list-requests';

/** The employee ID, name and hours stay: an employer must keep payroll records for three years. */
async function erasePerson(tx: Transaction, personId: string, jobIds: string[]): Promise<void> {
  await eraseAccess(tx, personId);
  for (const table of [preferences, unavailableDates, freedDates, hiddenSchools]) {
    await tx.delete(table).where(eq(table.personId, personId));
  }
  await tx.delete(messages).where(anyMessageTo(personId));
  await tx
    .update(employees)
    .set({ rosterEmail: null, accountEmail: null, passwordHash: null, phoneE164: null })
    .where(eq(employees.id, personId));
  await tx.update(punches).set({ lat: null, lng: null }).where(isAnyOf(punches.jobId, jobIds));
  await refreshTimesheets(tx, jobIds);
}

export const completeDeletion = (
  context: Context,
  requestId: string,
  actorId: string,
): Promise<DeletionRequest> =>
  context.db.transaction(async (tx) => {
    const personId = (await getRequest(tx, requestId)).employee.id;
    await lockEmployee(tx, personId);
    const request = await getRequest(tx, requestId);
    // They may have been hired again since, and that account is not this request's to erase.
    if (request.status === 'done') return request;

    // All in one go and so in the usual order, before deactivating locks some of them.
    const theirJobs = await lockJobs(tx, eq(jobs.acceptedBy, personId));
    await deactivateEmployee(context, tx, { personId, actorId });
    await erasePerson(
      tx,
      personId,
      theirJobs.map((job) => job.id),
    );
    await tx
      .update(deletionRequests)
      .set({ status: 'done' })
      .where(eq(deletionRequests.id, requestId));
    return getRequest(tx, requestId);
  });
