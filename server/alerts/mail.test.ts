import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';

const server = serverPerFile({ handedIn: { sms: undefined, push: undefined } });
const desk = dispatchDesk(server);

async function alertByMail(fields?: object) {
  const ana = await server.addSubstitute({ preferences: { alertSms: true } });
  await ana.put('/push-token', { token: 'phone' });
  const { body: job } = await desk.post(fields);
  await server.outboxSettled();
  const mail = server.mails[0]!;
  return { ana, job, mail, headers: mail.headerLines.map(({ line }) => line).join('\n') };
}

test('a channel that the server has no settings for logs nothing', async () => {
  const { job } = await alertByMail();
  expect((await desk.read(`/jobs/${job.id}/alert-summary`)).channels).toEqual([
    { channel: 'email', sent: 1, waiting: 0, failed: 0 },
  ]);
});

test('a reply to an alert goes to dispatch', async () => {
  expect((await alertByMail()).mail.replyTo?.text).toBe('dispatch@example.org');
});

test('one click stops email alerts with no sign-in, and opening the link does not', async () => {
  const { ana, headers } = await alertByMail();
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const link =
    server.url + /List-Unsubscribe:\s+<https:\/\/jobs.example.org(.+)>/.exec(headers)?.[1];

  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  expect((await ana.get('/preferences')).body.alertEmail).toBe(true);

  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  expect((await fetch(link, { method: 'POST', body, redirect: 'error' })).status).toBe(200);
  expect((await ana.get('/preferences')).body).toMatchObject({ alertEmail: false, alertSms: true });
});

test('a made-up unsubscribe link is not found', async () => {
  for (const token of [randomUUID(), 'nonsense', '%00']) {
    expect((await server.anyone.get(`/unsubscribe/${token}`)).status).toBe(404);
    expect((await server.anyone.post(`/unsubscribe/${token}`)).status).toBe(404);
  }
});

test('markup and line breaks in names and notes stay text', async () => {
  const school = await server.addSchool({ name: '<b>Elm</b>\r\nBcc: other@example.org' });
  const notes = '<script>1</script>\r\n.\r\nRoom "4" & gym';
  const { ana, mail } = await alertByMail({ schoolId: school.id, notes });

  expect(mail.to).toBe(ana.email);
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.subject).toContain('<b>Elm</b> Bcc: other@example.org');
  expect(mail.text).toContain(notes.replaceAll('\r', ''));
  expect(mail.html).toContain('&lt;script&gt;1&lt;/script&gt;');
  expect(mail.html).not.toMatch(/<b>|<script>/);
});
