import { randomUUID } from 'node:crypto';
import { LIVE_PATH } from '@earlybell/domain/contract/live';
import { and, eq } from 'drizzle-orm';
import { io } from 'socket.io-client';
import { expect } from 'vitest';
import { isAnyOf } from '../../server/db/conditions';
import { jobHistory, jobs, punches, timesheets } from '../../server/db/schema';
import { apiClient } from '../support/api-client';
import type { Installation } from './installation';
import { daysFromNow, type Ledger } from './traffic';

const sorted = (rows: object[]) => rows.map((row) => JSON.stringify(row)).sort();

/** The database holds what the phones were told, no more and no less. */
export async function expectKept({ db }: Installation, ledger: Ledger) {
  const contested = await db.select().from(jobs).where(isAnyOf(jobs.id, ledger.contestedJobIds));
  const holders = contested.map((job) => ({ jobId: job.id, personId: job.acceptedBy }));
  expect(sorted(holders), 'holders').toEqual(sorted(ledger.accepts));
  const bookedDays = new Set(contested.map((job) => `${job.acceptedBy} ${job.date}`));
  expect(bookedDays.size, 'days booked').toBe(contested.length);

  const accepts = await db.$count(
    jobHistory,
    and(isAnyOf(jobHistory.jobId, ledger.contestedJobIds), eq(jobHistory.action, 'accepted')),
  );
  expect(accepts, 'accepts in the history').toBe(contested.length);

  const worked = ledger.punches.map(({ jobId }) => jobId);
  const stored = await db
    .select({ id: punches.id, jobId: punches.jobId })
    .from(punches)
    .where(isAnyOf(punches.jobId, worked));
  expect(sorted(stored), 'punches').toEqual(sorted(ledger.punches));
  const totals = await db
    .selectDistinct({ minutes: timesheets.minutesWorked })
    .from(timesheets)
    .where(isAnyOf(timesheets.jobId, worked));
  expect(totals).toEqual([{ minutes: 420 }]);
}

/** A new job still reaches a substitute: by email, and live from each server. */
export async function expectAlerting(site: Installation) {
  const { token, email } = await site.addSubstitute();
  const options = { path: LIVE_PATH, transports: ['websocket'], auth: { token }, forceNew: true };
  const offered: string[] = [];
  const sockets = site.servers.map(({ url }) =>
    io(url!, options).on('offer', (offer) => offered.push(offer.id)),
  );
  await expect.poll(() => sockets.every(({ connected }) => connected)).toBe(true);

  const id = randomUUID();
  const dispatcher = apiClient(site.servers[0].url!, (await site.addDispatcher()).token);
  const posted = await dispatcher.post('/dispatch/jobs', {
    id,
    schoolId: (await site.addSchool()).id,
    subject: 'Math',
    grade: 'Grade 7',
    date: daysFromNow(1),
    startTime: '08:00',
    endTime: '15:00',
  });
  expect(posted.status).toBe(200);
  await expect.poll(() => offered).toEqual([id, id]);
  await expect.poll(() => site.mails.filter(({ to }) => to === email)).toHaveLength(1);
  for (const socket of sockets) socket.disconnect();
}
