import { randomUUID } from 'node:crypto';
import type { School } from '@earlybell/domain/contract/shapes';
import { and, eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import { messages } from '../../server/db/schema';
import { TOMORROW } from './chicago';
import type { TestAccount, TestServer } from './test-server';

const jobDraft = (school: { id: string }, fields: object = {}) => ({
  id: randomUUID(),
  schoolId: school.id,
  subject: 'Math',
  grade: 'Grade 7',
  date: TOMORROW,
  startTime: '08:00',
  endTime: '15:00',
  ...fields,
});

/** A dispatcher and a school, new for each test, with the calls that tests of jobs keep making. */
export function dispatchDesk(server: TestServer) {
  let dispatcher: TestAccount;
  let school: School;
  beforeEach(async () => {
    dispatcher = await server.addDispatcher();
    school = await server.addSchool();
  });

  return {
    school: () => school,
    read: async (path: string) => (await dispatcher.get(`/dispatch${path}`)).body,
    post: (fields?: object) => dispatcher.post('/dispatch/jobs', jobDraft(school, fields)),
    edit: (job: { id: string }, body: object) => dispatcher.patch(`/dispatch/jobs/${job.id}`, body),
    act: (action: 'cancel' | 'release' | 'assign', job: { id: string }, body?: object) =>
      dispatcher.post(`/dispatch/jobs/${job.id}/${action}`, body),
    snowDay: (body: object) => dispatcher.post('/dispatch/snow-days', body),
    /** The outbox's emails of one kind, whether or not they have gone out yet. */
    emails: (kind: (typeof messages.$inferSelect)['kind']) =>
      server.db
        .select({ personId: messages.personId, jobId: messages.jobId, dates: messages.dates })
        .from(messages)
        .where(and(eq(messages.kind, kind), eq(messages.channel, 'email'))),
  };
}
