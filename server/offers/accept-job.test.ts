import { randomUUID } from 'node:crypto';
import { addDays, datesBetween } from '@earlybell/domain/calendar-date';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW } from '../../test/support/chicago';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';
import { jobHistory, jobs } from '../db/schema';

const server = serverPerFile();
const WEDNESDAY = '2027-03-10';

const accept = (person: TestAccount, job: { id: string }) => person.post(`/jobs/${job.id}/accept`);
const outcomeOf = ({ status, body }: Awaited<ReturnType<typeof accept>>) =>
  status < 300 ? 'ok' : `${status} ${body.error}`;
const crowdOf = (size: number) =>
  Promise.all(Array.from({ length: size }, () => server.addSubstitute()));

async function holdersOf(posting: { id: string }) {
  const days = await server.db
    .select()
    .from(jobs)
    .where(eq(jobs.postingId, posting.id))
    .orderBy(jobs.date);
  return days.map((day) => day.acceptedBy);
}

test('an accept ignores subject and distance, and is safe to repeat, even after the job', async () => {
  const ana = await server.addSubstitute({
    preferences: { subjects: ['Art'], maxDistanceMiles: 1 },
  });
  const job = await server.addJob();
  const { body } = await accept(ana, job);
  expect(body).toMatchObject({
    id: job.id,
    status: 'filled',
    standing: 'yours',
    overlapDate: null,
  });

  expect((await accept(ana, job)).body).toEqual(body);
  server.clock.set(chicagoTime('16:00'));
  expect((await accept(ana, job)).body).toEqual(body);
  expect(await server.db.$count(jobHistory)).toBe(1);
});

test('a substitute never learns who else took a job', async () => {
  const [ana, kim] = [
    await server.addSubstitute(),
    await server.addSubstitute({ lastName: 'Okafor' }),
  ];
  const job = await server.addAssignment(kim);
  const [refusal, detail] = [await accept(ana, job), await ana.get(`/jobs/${job.id}`)];
  expect(refusal.body).toEqual({ error: 'filled', message: 'Already filled' });
  expect(detail.body).toMatchObject({ status: 'filled', standing: 'filled' });
  expect(JSON.stringify(detail.body)).not.toMatch(new RegExp(`${kim.id}|Okafor`));

  const dispatcher = await server.addDispatcher();
  await dispatcher.post(`/dispatch/jobs/${job.id}/release`, { reason: 'Okafor is sick' });
  expect((await ana.get(`/jobs/${job.id}`)).body.cancelReason).toBeNull();
  expect((await kim.get(`/jobs/${job.id}`)).body.cancelReason).toBe('Okafor is sick');
});

test('a job that has started can be accepted; one that has ended, or was cancelled, cannot', async () => {
  const ana = await server.addSubstitute();
  server.clock.set(chicagoTime('11:00'));
  expect(outcomeOf(await accept(ana, await server.addJob({ endTime: '11:00' })))).toBe('409 ended');
  expect(outcomeOf(await accept(ana, await server.addJob({ status: 'cancelled' })))).toBe(
    '409 cancelled',
  );
  expect(outcomeOf(await accept(ana, { id: randomUUID() }))).toBe('404 not_found');
  expect(outcomeOf(await accept(ana, await server.addJob()))).toBe('ok');
});

test('an overlap is refused with its date, but back-to-back and cancelled work is no obstacle', async () => {
  const ana = await server.addSubstitute();
  const morning = await server.addAssignment(ana, { endTime: '11:30' });
  const clashing = await server.addJob({ startTime: '07:00', endTime: '08:01' });
  expect((await accept(ana, clashing)).body).toEqual({
    error: `overlap:${TODAY}`,
    message: 'Overlaps your assignment on Monday, March 8',
  });
  expect(outcomeOf(await accept(ana, await server.addJob({ startTime: '11:30' })))).toBe('ok');

  await server.db.update(jobs).set({ status: 'cancelled' }).where(eq(jobs.id, morning.id));
  expect(outcomeOf(await accept(ana, morning))).toBe('409 cancelled');
  expect(outcomeOf(await accept(ana, clashing))).toBe('ok');
});

test('a multi-day job is taken whole or not at all, and a conflict names its date', async () => {
  const [busy, away] = [await server.addSubstitute(), await server.addSubstitute()];
  const neverTuesdays = await server.addSubstitute({ preferences: { weekdaysOff: [2] } });
  await server.addAssignment(busy, { date: WEDNESDAY });
  await away.put(`/unavailable/${WEDNESDAY}`);
  const job = await server.addJob({ moreDates: [TOMORROW, WEDNESDAY] });

  expect(outcomeOf(await accept(busy, job))).toBe(`409 overlap:${WEDNESDAY}`);
  expect(outcomeOf(await accept(away, job))).toBe(`409 unavailable:${WEDNESDAY}`);
  expect(outcomeOf(await accept(neverTuesdays, job))).toBe(`409 unavailable:${TOMORROW}`);
  expect(await holdersOf(job)).toEqual([null, null, null]);
});

test('any day’s id leads to the days that are still open, and accepts them', async () => {
  const ana = await server.addSubstitute();
  const job = await server.addJob({ moreDates: [TOMORROW, WEDNESDAY] });
  server.clock.set(chicagoTime('16:00'));
  const rest = { id: job.days[1]!.id, days: [{ date: TOMORROW }, { date: WEDNESDAY }] };

  for (const { id } of job.days)
    expect((await ana.get(`/jobs/${id}`)).body).toMatchObject({ ...rest, standing: 'open' });
  expect((await accept(ana, job)).body).toMatchObject({ ...rest, standing: 'yours' });
  expect(await holdersOf(job)).toEqual([null, ana.id, ana.id]);
});

test('50 simultaneous accepts give one winner and 49 “filled”', async () => {
  const [crowd, job] = [await crowdOf(50), await server.addJob()];
  const outcomes = (await Promise.all(crowd.map((person) => accept(person, job)))).map(outcomeOf);
  expect(await holdersOf(job)).toEqual([crowd[outcomes.indexOf('ok')]!.id]);
  expect(outcomes.sort()).toEqual([...Array(49).fill('409 filled'), 'ok']);
});

test('twenty people racing for five days, each by any day’s id, leave all five with one', async () => {
  const crowd = await crowdOf(20);
  const job = await server.addJob({ moreDates: datesBetween(TOMORROW, '2027-03-12') });
  const answers = await Promise.all(
    crowd.map((person, index) => accept(person, job.days[index % 5]!)),
  );
  const outcomes = answers.map(outcomeOf);
  expect(await holdersOf(job)).toEqual(Array(5).fill(crowd[outcomes.indexOf('ok')]!.id));
  expect(outcomes.sort()).toEqual([...Array(19).fill('409 filled'), 'ok']);
});

test('one person accepting overlapping jobs at once gets one', async () => {
  const ana = await server.addSubstitute();
  const offers = await Promise.all(Array.from({ length: 8 }, () => server.addJob()));
  const answers = await Promise.all(offers.map((job) => accept(ana, job)));
  expect(answers.map(outcomeOf).sort()).toEqual([...Array(7).fill(`409 overlap:${TODAY}`), 'ok']);
});

test('five days raced against an overlapping single day never double-book', async () => {
  const ana = await server.addSubstitute();
  for (let week = 0; week < 10; week++) {
    const weekday = (offset: number) => addDays(TODAY, 7 * week + offset);
    const long = await server.addJob({ date: weekday(0), moreDates: [1, 2, 3, 4].map(weekday) });
    const single = await server.addJob({ date: weekday(2) });
    const racing = week % 2 === 0 ? [long, single] : [single, long];

    const answers = await Promise.all(racing.map((job) => accept(ana, job)));
    expect(answers.map(outcomeOf).sort()).toEqual([`409 overlap:${weekday(2)}`, 'ok']);
    const [singleHolder] = await holdersOf(single);
    expect(await holdersOf(long)).toEqual(Array(5).fill(singleHolder ? null : ana.id));
  }
});

test('accepting a job and marking its date unavailable cannot both succeed', async () => {
  const ana = await server.addSubstitute();
  for (const date of datesBetween(TODAY, addDays(TODAY, 24))) {
    const job = await server.addJob({ date });
    const answers = await Promise.all([accept(ana, job), ana.put(`/unavailable/${date}`)]);
    expect([
      ['ok', '409 assigned'],
      [`409 unavailable:${date}`, 'ok'],
    ]).toContainEqual(answers.map(outcomeOf));
  }
});
