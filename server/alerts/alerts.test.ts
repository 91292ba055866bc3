import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addOnEveryChannel } from '../../test/support/alerting';
import { chicagoTime, TODAY, TOMORROW } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { messages, sessions } from '../db/schema';
import { clearOldMessages } from './clear-old-messages';
import { queueJobAlerts } from './queue-alerts';

const server = serverPerFile();
const desk = dispatchDesk(server);

const sentCounts = () => [server.mails.length, server.texts.length, server.pushes.length];

async function publish(fields?: object) {
  const { body: job } = await desk.post(fields);
  await server.outboxSettled();
  return job;
}

async function sweepAt(instant: string) {
  server.clock.set(instant);
  await server.sweep();
}

describe('a job alert', () => {
  test('goes out by itself on each enabled channel, and is logged', async () => {
    const { employeeId } = await addOnEveryChannel(server);
    const { body: job } = await desk.post();

    const log = async () => (await desk.read(`/jobs/${job.id}/alerts`)).items;
    await expect.poll(log).toHaveLength(3);
    expect(sentCounts()).toEqual([1, 1, 1]);
    for (const channel of ['push', 'sms', 'email']) {
      expect(await log()).toContainEqual(
        expect.objectContaining({ employeeId, channel, status: 'sent', at: chicagoTime('06:00') }),
      );
    }
  });

  test('names the school, subject, date, times and distance, and links to the job', async () => {
    await addOnEveryChannel(server);
    const job = await publish();

    const [mail] = server.mails;
    const versions = [mail?.text, mail?.html, server.texts[0]?.text, JSON.stringify(server.pushes)];
    const facts = ['Lakeview Middle School', 'Math', 'Mar 9', '8:00', '3:00', '2.0 mi'];
    for (const version of versions) {
      for (const fact of [...facts, `/jobs/${job.id}`]) expect(version).toContain(fact);
    }
  });

  test('skips whoever does not match, has no home base, is inactive or turned it off', async () => {
    await addOnEveryChannel(server, { subjects: ['Art'] });
    await addOnEveryChannel(server, { maxDistanceMiles: 1 });
    await addOnEveryChannel(server, { homeLat: null, homeLng: null, homeTimeZone: null });
    await addOnEveryChannel(server, { alertEmail: false, alertSms: false, alertPush: false });
    await server.addSubstitute({ rosterStatus: 'inactive' });
    await (await addOnEveryChannel(server)).put(`/unavailable/${TOMORROW}`);

    await publish();
    expect(sentCounts()).toEqual([0, 0, 0]);
  });

  test('is saved with its transaction, or not at all', async () => {
    await server.addSubstitute();
    const job = await server.addJob();
    const undone = server.db.transaction(async (tx) => {
      await queueJobAlerts(server.context, tx, [job]);
      expect(await tx.$count(messages)).toBe(1);
      tx.rollback();
    });
    await expect(undone).rejects.toThrow('Rollback');
    await server.sweep();
    expect(server.mails).toEqual([]);
  });

  test('is one per channel for a multi-day job, and shows on each day', async () => {
    await addOnEveryChannel(server);
    await publish({ moreDates: ['2027-03-10', '2027-03-12'] });

    expect(sentCounts()).toEqual([1, 1, 1]);
    expect(server.texts[0]?.text).toContain('3 days Mar 9-Mar 12');
    expect(server.mails[0]?.text).toContain('Tue, Mar 9; Wed, Mar 10; Fri, Mar 12');
    const [lastDay] = (await desk.read('/jobs?date=2027-03-12')).items;
    expect(await desk.read(`/jobs/${lastDay.id}/alert-summary`)).toMatchObject({
      peopleAlerted: 1,
    });
  });

  test.each(['cancel', 'assign'])(
    'reaches those who are free for the other days after one day’s %s',
    async (action) => {
      const dispatcher = await server.addDispatcher();
      const [free, away] = [await server.addSubstitute(), await server.addSubstitute()];
      await away.put(`/unavailable/${TOMORROW}`);
      const job = await publish({ moreDates: ['2027-03-10'] });
      const { employeeId } = await server.addRosterEntry();

      await dispatcher.post(`/dispatch/jobs/${job.id}/${action}`, { employeeId });
      await server.outboxSettled();
      expect(server.mails).toMatchObject([
        { to: free.email, subject: expect.stringContaining('2 days') },
        { to: away.email, subject: expect.stringContaining('Wed, Mar 10') },
      ]);
    },
  );

  test('for a job reopened by a deactivation goes only where it has not gone', async () => {
    const dispatcher = await server.addDispatcher();
    const [taker, other] = [await server.addSubstitute(), await server.addSubstitute()];
    await taker.post(`/jobs/${(await publish()).id}/accept`);
    const newcomer = await server.addSubstitute();
    await other.put('/push-token', { token: 'new-phone' });

    await dispatcher.patch(`/dispatch/roster/${taker.id}`, { rosterStatus: 'inactive' });
    await server.outboxSettled();
    expect(server.mails.slice(2)).toMatchObject([{ to: newcomer.email }]);
    expect(server.pushes).toMatchObject([{ token: 'new-phone' }]);
  });
});

describe('the alert log', () => {
  test('comes in pages, and is not found for an unknown job', async () => {
    await addOnEveryChannel(server);
    const path = `/jobs/${(await publish()).id}/alerts?limit=2`;
    const first = await desk.read(path);
    const second = await desk.read(`${path}&cursor=${first.nextCursor}`);

    const channels = [...first.items, ...second.items].map(({ channel }) => channel);
    expect(channels.sort()).toEqual(['email', 'push', 'sms']);
    expect(second.nextCursor).toBeNull();
    expect(await desk.read(`/jobs/${randomUUID()}/alerts`)).toMatchObject({ error: 'not_found' });
  });

  test('is kept until 90 days after the last day, then cleared with expired sessions', async () => {
    await server.addSubstitute();
    await publish({ moreDates: ['2027-05-03'] });
    server.clock.set(chicagoTime('06:00', '2027-08-01'));
    await clearOldMessages(server.context);
    expect(await server.db.$count(messages)).toBe(1);

    server.clock.set(chicagoTime('06:00', '2027-08-02'));
    await server.db.execute("select graphile_worker.add_job('clear')");
    await expect.poll(() => server.db.$count(messages)).toBe(0);
    expect(await server.db.$count(sessions)).toBe(0);
  });
});

describe('quiet hours', () => {
  test.each([
    ['after midnight', '21:00', '06:30', chicagoTime('06:00'), chicagoTime('06:30')],
    ['before midnight', '21:00', '06:30', chicagoTime('21:00'), chicagoTime('06:30', TOMORROW)],
    ['within a day', '09:00', '15:00', chicagoTime('10:00'), chicagoTime('15:00')],
    [
      'as the clocks change',
      '21:00',
      '06:00',
      '2027-03-14T04:00:00.000Z',
      '2027-03-14T11:00:00.000Z',
    ],
  ])('hold texts and pushes, not email, %s', async (_when, quietFrom, quietUntil, now, end) => {
    await addOnEveryChannel(server, { quietFrom, quietUntil });
    server.clock.set(now);
    const job = await publish({ date: '2027-03-15' });

    await sweepAt(new Date(Date.parse(end) - 1).toISOString());
    expect(sentCounts()).toEqual([1, 0, 0]);
    expect((await desk.read(`/jobs/${job.id}/alerts`)).items).toHaveLength(1);
    await sweepAt(end);
    expect(sentCounts()).toEqual([1, 1, 1]);
  });

  test('are read on the clock of the home base', async () => {
    const homeTimeZone = 'America/Detroit';
    await addOnEveryChannel(server, { quietFrom: '21:00', quietUntil: '07:00', homeTimeZone });
    await addOnEveryChannel(server, { quietFrom: '07:01', quietUntil: '15:00', homeTimeZone });
    await publish();
    expect(sentCounts()).toEqual([2, 2, 2]);
    expect(server.pushes[0]?.body).toContain('8:00 AM – 3:00 PM CST');
  });

  test('end with only the jobs that are still open', async () => {
    await addOnEveryChannel(server, { quietFrom: '21:00', quietUntil: '10:00' });
    const taker = await server.addSubstitute();
    await taker.post(`/jobs/${(await publish()).id}/accept`);
    await desk.act('cancel', await publish());
    await publish({ date: TODAY, endTime: '09:00' });
    const open = await publish();

    await sweepAt(chicagoTime('10:00'));
    expect(server.pushes).toMatchObject([{ path: `/jobs/${open.id}` }]);
  });

  test('end with nothing for someone since deactivated, opted out or unavailable', async () => {
    const preferences = { alertSms: true, quietFrom: '21:00', quietUntil: '07:00' };
    const add = () => server.addSubstitute({ preferences });
    const [gone, optedOut, away, same] = await Promise.all([add(), add(), add(), add()]);
    await publish();
    const dispatcher = await server.addDispatcher();
    await dispatcher.patch(`/dispatch/roster/${gone.id}`, { rosterStatus: 'inactive' });
    await dispatcher.post(`/dispatch/roster/${optedOut.id}/stop-texts`);
    await away.put(`/unavailable/${TOMORROW}`);

    await sweepAt(chicagoTime('07:00'));
    expect(server.texts).toMatchObject([{ to: same.phoneE164 }]);
  });
});

describe('a notice', () => {
  type Job = { id: string };
  test.each([
    ['Cancelled', (job: Job) => desk.act('cancel', job)],
    ['Released', (job: Job) => desk.act('release', job)],
    ['New times', (job: Job) => desk.edit(job, { startTime: '09:00' })],
  ])('"%s" goes on each channel, in quiet hours and with email off', async (headline, act) => {
    const quiet = { alertEmail: false, quietFrom: '21:00', quietUntil: '07:00' };
    const { employeeId } = await addOnEveryChannel(server, quiet);
    const job = await publish({ assignTo: employeeId });
    await act(job);
    await server.outboxSettled();

    expect(sentCounts()).toEqual([2, 2, 2]);
    expect(server.mails.map(({ subject }) => subject?.split(':')[0])).toEqual([
      'Assigned',
      headline,
    ]);
    expect(server.mails[1]?.headers.has('list')).toBe(false);
    expect(server.pushes[1]?.path).toBe(`/assignments/${job.id}`);
  });

  test('reaches someone who has not registered, at their roster email', async () => {
    const { employeeId } = await server.addRosterEntry({ rosterEmail: 'lee@example.org' });
    await desk.act('cancel', await publish({ assignTo: employeeId }), { reason: 'Snow day' });
    await server.outboxSettled();
    expect(server.mails[1]).toMatchObject({
      to: 'lee@example.org',
      text: expect.stringContaining('Reason: Snow day'),
    });
  });
});

describe('a push token', () => {
  test('belongs to whoever signed in last on the phone', async () => {
    const [first, last] = [await server.addSubstitute(), await server.addSubstitute()];
    for (const person of [first, last]) await person.put('/push-token', { token: 'shared' });

    const { items } = await desk.read(`/jobs/${(await publish()).id}/alerts`);
    expect(server.pushes).toHaveLength(1);
    expect(items).toContainEqual(
      expect.objectContaining({ channel: 'push', employeeId: last.employeeId }),
    );
  });

  test('goes at sign-out, when it is withdrawn, and when the phone gets a new one', async () => {
    await (await addOnEveryChannel(server)).post('/signout');
    await (await addOnEveryChannel(server)).delete('/push-token');
    await (await addOnEveryChannel(server)).put('/push-token', { token: 'newer' });
    await publish();
    expect(server.pushes).toMatchObject([{ token: 'newer' }]);
  });
});
