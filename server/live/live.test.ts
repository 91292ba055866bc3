import { MINUTES_PER_DAY } from '@earlybell/domain/instant';
import { describe, expect, test } from 'vitest';
import { openSocket } from '../../test/support/alerting';
import { chicagoTime } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { startSession } from '../accounts/sessions';

const server = serverPerFile();
const desk = dispatchDesk(server);

const connect = ({ token }: { token: unknown }) => openSocket(server.url, token);

describe('a substitute', () => {
  test('is sent a new job just as the list would show it', async () => {
    const ana = await server.addSubstitute();
    const { heard } = await connect(ana);
    await desk.post({ moreDates: ['2027-03-10'] });

    await expect.poll(() => heard('offer')).toHaveLength(1);
    expect(heard('offer')).toEqual((await ana.get('/jobs')).body.items);
  });

  test('hears that a job is taken, and never by whom', async () => {
    const taker = await server.addSubstitute({ lastName: 'Okafor' });
    const [winner, other] = [await connect(taker), await connect(await server.addSubstitute())];
    const job = await server.addJob();
    await taker.post(`/jobs/${job.id}/accept`);

    await expect.poll(() => winner.events).toEqual([['assignments']]);
    await expect
      .poll(() => other.events)
      .toEqual([['withdrawn', [{ postingId: job.id, status: 'filled' }]]]);
  });

  test('is offered the rest of a multi-day job when one day goes', async () => {
    const { heard } = await connect(await server.addSubstitute());
    await desk.act('cancel', await server.addJob({ moreDates: ['2027-03-10'] }));

    await expect.poll(() => heard('offer')).toMatchObject([{ days: [{ date: '2027-03-10' }] }]);
    expect(heard('withdrawn')).toEqual([]);
  });

  test('is left with no cancelled job, however fast the changes come', async () => {
    const { events, heard } = await connect(await server.addSubstitute());
    const postAndCancel = async () => desk.act('cancel', (await desk.post()).body);
    await Promise.all(Array.from({ length: 8 }, postAndCancel));
    const { body: last } = await desk.post();
    await expect.poll(() => heard('offer').at(-1)?.id).toBe(last.id);

    const listed = new Set();
    for (const [name, data] of events) {
      if (name === 'offer') listed.add(data.postingId);
      else listed.delete(data[0].postingId);
    }
    expect([...listed]).toEqual([last.id]);
  });
});

test('dispatch hears of a punch, and of alerts going out', async () => {
  const ana = await server.addSubstitute();
  const { heard } = await connect(await server.addDispatcher());
  const { id: jobId } = await server.addAssignment(ana);
  const at = chicagoTime('08:00');
  server.clock.set(at);
  await ana.post('/punches', {
    id: crypto.randomUUID(),
    jobId,
    type: 'in',
    at,
    lat: null,
    lng: null,
  });
  await expect.poll(() => heard('board')).toHaveLength(2);

  await desk.post();
  await expect.poll(() => heard('messages')).toHaveLength(1);
});

describe('a socket', () => {
  test('with no valid session gets nothing', async () => {
    const tokens = [undefined, '', 'made-up', { not: 'text' }];
    const strangers = await Promise.all(tokens.map((token) => connect({ token })));
    const { heard } = await connect(await server.addSubstitute());
    await desk.act('cancel', await server.addJob());

    await expect.poll(() => heard('withdrawn')).toHaveLength(1);
    for (const { socket, events } of strangers)
      expect([socket.active, events]).toEqual([false, []]);
  });

  test('is closed at sign-out, while the same person’s other phone stays', async () => {
    const ana = await server.addSubstitute();
    const phone = await connect(ana);
    const tablet = await connect({
      token: await startSession(server.db, ana.id, server.clock.now()),
    });
    await ana.post('/signout');
    await desk.post();

    await expect.poll(() => tablet.heard('offer')).toHaveLength(1);
    await expect.poll(() => phone.socket.active).toBe(false);
    expect(phone.events).toEqual([]);
  });

  test('is closed at deactivation', async () => {
    const [ana, dispatcher] = [await server.addSubstitute(), await server.addDispatcher()];
    const { socket } = await connect(ana);
    await dispatcher.patch(`/dispatch/roster/${ana.id}`, { rosterStatus: 'inactive' });
    await expect.poll(() => socket.active).toBe(false);
  });

  test('is closed when its session expires', async () => {
    const { socket } = await connect(await server.addSubstitute());
    server.clock.advance(30 * MINUTES_PER_DAY);
    await server.sweep();
    await expect.poll(() => socket.active).toBe(false);
  });
});

test('after the database cuts every connection, apps catch up and alerts go on', async () => {
  const { heard } = await connect(await server.addSubstitute());
  await server.db.execute(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and usename = current_user`);
  await expect.poll(() => heard('catchUp')).toHaveLength(1);

  await desk.post();
  await expect.poll(() => [heard('offer').length, server.mails.length]).toEqual([1, 1]);
});
