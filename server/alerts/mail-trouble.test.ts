import { createServer, type Socket } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { addCrowd, closedGate, listenOnLoopback } from '../../test/support/alerting';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';

let onConnection: (socket: Socket) => void;
const mailServer = createServer((socket) => onConnection(socket));
const SMTP_URL = `smtp://${await listenOnLoopback(mailServer)}`;
afterAll(() => void mailServer.close());

const server = serverPerFile({ settings: { SMTP_URL } });
const desk = dispatchDesk(server);

/** Speaks SMTP up to the end of each mail, and takes the mail once `decide` resolves. */
function readMail(decide: (mail: string, socket: Socket) => unknown) {
  onConnection = (socket) =>
    new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: async (stream, _session, done) => {
        await decide((await stream.toArray()).join(''), socket);
        done();
      },
    })
      .on('error', () => undefined)
      .server.emit('connection', socket);
}

async function expectOnlyEmailFailed(job: { id: string }) {
  await server.outboxSettled();
  expect((await desk.read(`/jobs/${job.id}/alert-summary`)).channels).toEqual([
    { channel: 'sms', sent: 3, waiting: 0, failed: 0 },
    { channel: 'email', sent: 0, waiting: 0, failed: 3 },
  ]);
}

test('with the mail server down, texts go out and the job shows the failures', async () => {
  onConnection = (socket) => socket.resetAndDestroy();
  await addCrowd(server, 3);
  await expectOnlyEmailFailed((await desk.post()).body);
});

test('with the mail server hanging, Publish answers and texts go out', async () => {
  const gate = closedGate();
  onConnection = (socket) => void gate.opened.then(() => socket.destroy());
  await addCrowd(server, 3);

  const { body: job } = await desk.post();
  await expect.poll(() => server.texts).toHaveLength(3);
  expect((await desk.read(`/jobs/${job.id}/alert-summary`)).channels[1].waiting).toBe(3);
  gate.open();
  await expectOnlyEmailFailed(job);
});

test('a mail whose connection drops before the answer is not sent again', async () => {
  const mails: string[] = [];
  readMail((mail, socket) => {
    mails.push(mail);
    socket.destroy();
  });
  await addCrowd(server, 3);
  await expectOnlyEmailFailed((await desk.post()).body);
  expect(mails).toHaveLength(3);
});

test('a code and a notice go out while alerts fill their connections', async () => {
  const gate = closedGate();
  const held: string[] = [];
  const taken: string[] = [];
  readMail(async (mail) => {
    const isAlert = mail.includes('Subject: New job');
    (isAlert ? held : taken).push(mail);
    if (isAlert) await gate.opened;
  });
  const [ana] = await addCrowd(server, 20);
  await desk.post();
  await expect.poll(() => held).toHaveLength(8);

  await server.anyone.post('/password-resets', { email: ana?.email });
  await desk.post({ assignTo: ana?.employeeId });
  await expect.poll(() => taken).toHaveLength(2);
  expect(held).toHaveLength(8);
});
