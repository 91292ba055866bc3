import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { addCrowd, addOnEveryChannel, closedGate } from '../../test/support/alerting';
import { TODAY } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { messages } from '../db/schema';
import type { SmsSender } from '../senders/senders';
import { failStuckClaims } from './claims';
import { deliver } from './deliver';
import { readOutgoing } from './outgoing';

const IN_FLIGHT = 32;

const sendText = vi.fn<SmsSender['send']>();
const server = serverPerFile({ handedIn: { sms: { send: sendText } } });
const desk = dispatchDesk(server);
beforeEach(() => void sendText.mockReset());

const texts = () => sendText.mock.calls.map(([text]) => text);
const summaryOf = (job: { id: string }) => desk.read(`/jobs/${job.id}/alert-summary`);

/** A job for 40 people, with the gateway holding every text that it has been given. */
async function jamTheGateway() {
  const crowd = await addCrowd(server, 40);
  const gate = closedGate();
  sendText.mockReturnValue(gate.opened);
  const { body: job } = await desk.post();
  await expect.poll(texts).toHaveLength(IN_FLIGHT);
  const unjam = () => {
    gate.open();
    return server.outboxSettled();
  };
  return { crowd, job, unjam };
}

describe('behind a slow gateway', () => {
  test('the nearest are texted first, and email does not wait', async () => {
    const { crowd, job, unjam } = await jamTheGateway();
    await expect.poll(() => server.mails).toHaveLength(40);
    expect(new Set(texts().map(({ to }) => to))).toEqual(
      new Set(crowd.slice(0, IN_FLIGHT).map(({ phoneE164 }) => phoneE164)),
    );
    expect((await summaryOf(job)).channels[0]).toMatchObject({ channel: 'sms', waiting: 40 });

    await unjam();
    expect(texts()).toHaveLength(40);
  });

  test('the job that starts soonest goes next', async () => {
    const { unjam } = await jamTheGateway();
    const { body: sooner } = await desk.post({ date: TODAY });
    sendText.mockClear().mockReturnValue(closedGate().opened);
    void unjam();

    await expect.poll(texts).toHaveLength(IN_FLIGHT);
    expect(texts().filter(({ text }) => !text.includes(sooner.id))).toEqual([]);
  });

  test('a notice does not wait behind job alerts', async () => {
    const { crowd } = await jamTheGateway();
    await desk.post({ date: '2027-03-19', assignTo: crowd[0]?.employeeId });
    await expect.poll(() => texts()[IN_FLIGHT]?.text).toContain('Assigned');
  });

  test('Accept does not wait, and drops the alerts not yet sent', async () => {
    const { crowd, job, unjam } = await jamTheGateway();
    expect((await crowd[0]!.post(`/jobs/${job.id}/accept`)).status).toBe(200);
    expect(await server.db.$count(messages, eq(messages.status, 'pending'))).toBe(0);
    await unjam();
    expect(texts()).toHaveLength(IN_FLIGHT);
  });

  test('an alert unsettled two minutes after its claim is failed, and not sent again', async () => {
    const { job, unjam } = await jamTheGateway();
    server.clock.advance(1.9);
    await failStuckClaims(server.context);
    expect((await summaryOf(job)).channels[0]).toMatchObject({ failed: 0 });
    server.clock.advance(0.1);
    await failStuckClaims(server.context);
    expect((await summaryOf(job)).channels[0]).toMatchObject({ failed: IN_FLIGHT });

    await unjam();
    expect(texts()).toHaveLength(40);
  });
});

test('a send that never ends is failed after a minute', async () => {
  await server.addSubstitute();
  await desk.post();
  const rows = await server.db.select().from(messages);
  const [message] = await readOutgoing(server.context, [rows[0]!.id]);
  await server.outboxSettled();

  vi.useFakeTimers();
  const taken = deliver(server.context, () => closedGate().opened, message!);
  vi.advanceTimersByTime(60_000).useRealTimers();
  expect(await taken).toBe(false);
});

describe('when the gateway refuses', () => {
  beforeEach(() => void sendText.mockRejectedValue(new Error('Refused')));

  async function waitMinutes(...steps: number[]) {
    await server.outboxSettled();
    for (const minutes of steps) {
      server.clock.advance(minutes);
      await server.sweep();
    }
  }

  async function assign() {
    const { employeeId } = await addOnEveryChannel(server);
    const { body: job } = await desk.post({ assignTo: employeeId });
    await server.outboxSettled();
    const outcome = async () =>
      (await summaryOf(job)).notices.find(({ channel }: { channel: string }) => channel === 'sms')
        .outcome;
    return { job, outcome };
  }

  test('an alert is logged as failed and never tried again', async () => {
    await addOnEveryChannel(server);
    const { body: job } = await desk.post();
    await waitMinutes(30);
    expect(texts()).toHaveLength(1);
    expect((await desk.read(`/jobs/${job.id}/alerts`)).items).toContainEqual(
      expect.objectContaining({ channel: 'sms', status: 'failed' }),
    );
  });

  test('a notice is tried again, and dispatch sees it go out', async () => {
    const { outcome } = await assign();
    expect(await outcome()).toBe('waiting');
    sendText.mockResolvedValue();
    await waitMinutes(1, 30);
    expect([await outcome(), texts().length, server.mails.length]).toEqual(['sent', 2, 1]);
  });

  test('a notice is failed after five tries', async () => {
    const { outcome } = await assign();
    await waitMinutes(0.25, 1, 4, 16, 120);
    expect([await outcome(), texts().length]).toEqual(['failed', 5]);
  });

  test('"Assigned" is not tried again once the job is cancelled', async () => {
    const { job } = await assign();
    sendText.mockReset();
    await desk.act('cancel', job);
    await waitMinutes(1);
    expect(texts()).toMatchObject([{ text: expect.stringContaining('Cancelled') }]);
  });
});
