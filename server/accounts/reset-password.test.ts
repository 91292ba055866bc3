import { expect, onTestFinished, test, vi } from 'vitest';
import { startMailCatcher } from '../../dev/server/mail-catcher';
import { accountSteps, atOnce, otherThan, refusal } from '../../test/support/account-steps';
import { serverPerFile } from '../../test/support/server-per-file';
import { startTestServer } from '../../test/support/test-server';

const server = serverPerFile();
const { startReset } = accountSteps(server);
const confirm = (body: object) => server.anyone.post('/password-resets/confirm', body);
const wrongCode = refusal(400, 'wrong_code');
const UNKNOWN = 'nobody@example.org';

test('a reset changes the password, ends every session, and works once', async () => {
  const ana = await server.addSubstitute();
  const reset = await startReset(ana.email);
  expect(await confirm(reset)).toMatchObject({ status: 204 });

  expect(await ana.get('/me')).toMatchObject({ status: 401 });
  expect(await server.anyone.post('/signin', ana)).toMatchObject({ status: 401 });
  expect(await server.anyone.post('/signin', reset)).toMatchObject({ status: 200 });
  expect(await confirm(reset)).toMatchObject(wrongCode);
});

test('a reset code is for one account, until it is replaced or ten minutes pass', async () => {
  const [ana, ben] = [await server.addSubstitute(), await server.addSubstitute()];
  const first = await startReset(ana.email);
  const second = await startReset(ana.email);
  expect(await confirm(first)).toMatchObject(wrongCode);
  expect(await confirm({ ...second, email: ben.email })).toMatchObject(wrongCode);
  server.clock.advance(10);
  expect(await confirm(second)).toMatchObject(wrongCode);
});

test('a known and an unknown email get the same answers, up to and past the day’s limits', async () => {
  const ana = await server.addSubstitute();
  const code = otherThan((await startReset(ana.email)).code);
  await server.anyone.post('/password-resets', { email: UNKNOWN });

  async function answersFor(email: string) {
    const guesses = await atOnce(11, () => confirm({ email, code, password: ana.password }));
    const requests = await atOnce(10, () => server.anyone.post('/password-resets', { email }));
    return [...guesses, ...requests]
      .map(({ status, body }) => ({ status, body }))
      .sort((a, b) => a.status - b.status);
  }

  const known = await answersFor(ana.email);
  expect(await answersFor(UNKNOWN)).toEqual(known);
  expect(known.filter(({ status }) => status === 429)).toHaveLength(2);
  await expect.poll(() => server.mails.map(({ to }) => to)).toEqual(Array(10).fill(ana.email));
});

test('the answer does not wait for the email, whose time would give the account away', async () => {
  const ana = await server.addSubstitute();
  const send = vi.spyOn(server.context.codeMail, 'send').mockReturnValueOnce(new Promise(() => {}));
  expect(await server.anyone.post('/password-resets', ana)).toMatchObject({ status: 204 });
  await expect.poll(() => send).toHaveBeenCalled();
});

test('with the mail server down, every email is told to try again', async () => {
  const stoppedSmtp = await startMailCatcher(() => undefined);
  const cutOff = await startTestServer({ settings: { SMTP_URL: stoppedSmtp.url } });
  onTestFinished(cutOff.stop);
  await stoppedSmtp.stop();
  for (const email of [(await cutOff.addSubstitute()).email, UNKNOWN]) {
    expect(await cutOff.anyone.post('/password-resets', { email })).toMatchObject(
      refusal(503, 'mail_failed'),
    );
  }
});

test('someone who used up their password tries can sign in straight after a reset', async () => {
  const ana = await server.addSubstitute();
  const reset = await startReset(ana.email);
  await atOnce(10, () => server.anyone.post('/signin', reset));
  await confirm(reset);
  expect(await server.anyone.post('/signin', reset)).toMatchObject({ status: 200 });
});
