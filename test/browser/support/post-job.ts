import { randomUUID } from 'node:crypto';
import { job } from '@earlybell/domain/contract/shapes';
import { TODAY } from '../../support/chicago';
import type { TestAccount } from '../../support/test-server';

/** Publishes a Math job as dispatch does, so that its alerts and live updates go out. */
export async function postJob(dispatcher: TestAccount, school: { id: string }, date = TODAY) {
  const { body } = await dispatcher.post('/dispatch/jobs', {
    id: randomUUID(),
    schoolId: school.id,
    subject: 'Math',
    grade: 'Grade 7',
    date,
    startTime: '08:00',
    endTime: '15:00',
  });
  return job.parse(body);
}
