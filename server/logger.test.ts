import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { serverPerFile } from '../test/support/server-per-file';
import { codeMail, mailFailure } from './accounts/code-mail';
import { smtpSender } from './senders/smtp';

const server = serverPerFile();

const home = { homeLat: 42.054612, homeLng: -87.694377, homeLabel: '12 Larch Lane' };

const logged = () => server.logs.map((line) => JSON.parse(line));

test('each request is logged by its id and route, with nothing that was sent', async () => {
  const ana = await server.addSubstitute();
  await server.anyone.post('/signin', { email: ana.email, password: ana.password });
  await ana.post('/geocode', { address: `${home.homeLabel}, 60201` });
  const { headers } = await ana.patch('/preferences?search=Larch', home);

  await expect.poll(logged).toContainEqual(
    expect.objectContaining({
      requestId: headers.get('X-Request-Id'),
      route: '/preferences',
      status: 200,
    }),
  );
  for (const secret of [ana.email, ana.password, ana.token, 'Larch', home.homeLat]) {
    expect(server.logs.join()).not.toContain(secret);
  }
});

test.each([
  ['quotes the row', sql`home_label is null`, '23514'],
  ['quotes the value', sql`home_label::integer > 0`, '22P02'],
])('a failed query is logged without the home when PostgreSQL %s', async (_how, check, code) => {
  const ana = await server.addSubstitute();
  await server.db.execute(sql`alter table preferences add constraint broken check (${check})`);
  const { status, headers, body } = await ana.patch('/preferences', home);
  await server.db.execute(sql`alter table preferences drop constraint broken`);

  expect(status).toBe(500);
  expect(logged().find(({ err }) => err)).toMatchObject({
    requestId: headers.get('X-Request-Id'),
    err: { code },
  });
  expect(JSON.stringify([body, server.logs])).not.toMatch(/Larch|42\.05|87\.69/);
});

test('a refused mail is logged without what the mail server quotes of it', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (mail, _session, done) => done(new Error(`5.7.1 Spam: ${await text(mail)}`)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  const sender = smtpSender({ ...server.context.settings, SMTP_URL }, 1);
  onTestFinished(() => {
    sender.close();
    smtp.close();
  });

  await sender
    .send(codeMail('reset', 'ana@example.org', '314159'))
    .catch((error) => mailFailure(server.context, error));
  const { err } = logged().find((line) => line.err);
  expect(err.message).toBe('The mail server answered 450 5.7.1 to DATA.');
  expect(JSON.stringify(err)).not.toMatch(/314159|ana@/);
});
