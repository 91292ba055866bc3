import { noticeKinds } from '@earlybell/domain/contract/shapes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chicagoTime, HOME, TODAY, ZONE } from '../../../test/support/chicago';
import type { News } from './news';
import { writeText } from './text';

const ID = '164d03a4-545d-4813-bdb4-d78acb22ea1a';
const SITE = 'https://jobs.example.org';

const newsAt = (name: string, fields: Partial<News> = {}): News => ({
  kind: 'job_alert',
  id: ID,
  postingId: ID,
  school: { id: ID, name, address: '', timeZone: ZONE, approximate: false, ...HOME },
  subject: 'Math',
  grade: 'Grade 7',
  date: TODAY,
  dates: [TODAY],
  startTime: '08:00',
  endTime: '15:00',
  startsAt: chicagoTime('08:00'),
  endsAt: chicagoTime('15:00'),
  notes: '',
  status: 'open',
  cancelReason: null,
  distanceMiles: 12.34,
  homeTimeZone: ZONE,
  unsubscribeToken: null,
  ...fields,
});

test('accents, curly quotes and dashes are written plainly', () => {
  expect(writeText(newsAt('César Chávez–O’Neill'), SITE)).toBe(
    `Earlybell: Math at Cesar Chavez-O'Neill, Mon Mar 8 8:00AM-3:00PM, 12.3 mi ${SITE}/jobs/${ID}`,
  );
});

test('a long school name is shortened, and nothing else', () => {
  const name = 'Gwendolyn Brooks College Preparatory Academy of Arts and Sciences';
  expect(writeText(newsAt(name), SITE)).toBe(
    `Earlybell: Math at Gwendolyn Brooks College Preparatory Ac., Mon Mar 8 8:00AM-3:00PM, 12.3 mi ${SITE}/jobs/${ID}`,
  );
});

test('any text fits one GSM segment, with its times and its whole link', () => {
  const words = fc.oneof(
    fc.string({ minLength: 1, maxLength: 200, size: 'max' }),
    fc.string({ minLength: 1, maxLength: 200, unit: 'binary' }),
  );
  const fields = fc.record({
    subject: words,
    kind: fc.constantFrom('job_alert', ...noticeKinds),
    dates: fc.constantFrom<string[]>([TODAY], [TODAY, '2027-03-30']),
  });
  fc.assert(
    fc.property(words, fields, (name, chosen) => {
      const text = writeText(newsAt(name, chosen), SITE);
      expect(text).toMatch(/^[A-Za-z0-9 !"#$%&'()*+,./:;<=>?@_-]{1,160}$/);
      expect(text).toMatch(new RegExp(`8:00AM-3:00PM.* ${SITE}/(jobs|assignments)/${ID}$`));
    }),
    { seed: 160, numRuns: 300 },
  );
});
