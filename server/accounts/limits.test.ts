import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  accountSteps,
  applicant,
  atOnce,
  otherThan,
  refusal,
} from '../../test/support/account-steps';
import { apiClient } from '../../test/support/api-client';
import { serverPerFile } from '../../test/support/server-per-file';
import { startTestServer } from '../../test/support/test-server';
import { networkOf } from './limits';

// These tests count a thousand hashes, so each is made as cheap as Argon2 allows.
vi.mock(import('@node-rs/argon2'), async (original) => {
  const argon2 = await original();
  const cheap = { memoryCost: 8, timeCost: 1 };
  return {
    ...argon2,
    hash: (secret) => argon2.hash(secret, cheap),
    hashSync: (secret) => argon2.hashSync(secret, cheap),
  };
});

const server = serverPerFile();
const { startRegistration } = accountSteps(server);
const tooMany = refusal(429, 'too_many_tries');

/** A client whose calls reach the local server with this `X-Forwarded-For`. */
const forwardedFor = (addresses: string, url = server.url) =>
  apiClient(url, undefined, (path, init) =>
    fetch(path, { ...init, headers: { 'X-Forwarded-For': addresses } }),
  );

const wrongPassword = (email: string) => ({ email, password: randomUUID() });

function tally(answers: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function secondServer(settings = {}) {
  const { DATABASE_URL } = server.context.settings;
  const second = await startTestServer({ settings: { DATABASE_URL, ...settings } });
  onTestFinished(second.stop);
  return second;
}

test('of 40 wrong passwords sent at once to two servers, ten are judged', async () => {
  const ana = await server.addSubstitute();
  const second = await secondServer();
  const answers = await atOnce(40, (n) =>
    (n % 2 ? server : second).anyone.post('/signin', wrongPassword(ana.email)),
  );
  expect(tally(answers)).toEqual({ 401: 10, 429: 30 });
  expect(await second.anyone.post('/signin', ana)).toMatchObject(tooMany);
});

test('an email with no account is limited like one with an account', async () => {
  const answers = await atOnce(12, () =>
    server.anyone.post('/signin', wrongPassword('nobody@example.org')),
  );
  expect(tally(answers)).toEqual({ 401: 10, 429: 2 });
});

test('behind a proxy, a forged address gains no tries, and the owner signs in from elsewhere', async () => {
  const ana = await server.addSubstitute();
  const answers = await atOnce(12, (n) =>
    forwardedFor(`198.51.100.${n}, 203.0.113.9`).post('/signin', wrongPassword(ana.email)),
  );
  expect(tally(answers)).toEqual({ 401: 10, 429: 2 });
  expect(await forwardedFor('198.51.100.1').post('/signin', ana)).toMatchObject({ status: 200 });
});

test('a forwarding header counts for nothing unless a trusted proxy sent it', async () => {
  const ana = await server.addSubstitute();
  const { url } = await secondServer({ TRUSTED_PROXIES: '192.0.2.1' });
  const answers = await atOnce(12, (n) =>
    forwardedFor(`198.51.100.${n}`, url).post('/signin', wrongPassword(ana.email)),
  );
  expect(tally(answers)).toEqual({ 401: 10, 429: 2 });
});

test('one address gets ten guesses at a last name, and a hundred failures in all', async () => {
  await server.addRosterEntry({ employeeId: '1002' });
  const guess = (fields: object) => server.anyone.post('/register', { ...applicant, ...fields });
  expect(tally(await atOnce(12, (n) => guess({ lastName: `Name ${n}` })))).toEqual({
    403: 10,
    429: 2,
  });
  expect(await guess({})).toMatchObject(tooMany);
  expect(tally(await atOnce(100, (n) => guess({ employeeId: `X${n}` })))).toEqual({
    403: 90,
    429: 10,
  });
  expect(await forwardedFor('198.51.100.1').post('/register', applicant)).toMatchObject({
    status: 200,
  });
});

test('200 people in one office register, verify and sign in at the same moment', async () => {
  // Two hundred real mails would take most of this file's time.
  const send = vi
    .spyOn(server.context.codeMail, 'send')
    .mockImplementation(async ({ to, text }) => {
      server.mails.push({
        to,
        text,
        html: false,
        attachments: [],
        headers: new Map(),
        headerLines: [],
      });
    });
  onTestFinished(() => send.mockRestore());
  const people = await atOnce(200, async (n) => {
    const { employeeId } = await server.addRosterEntry();
    return { ...applicant, employeeId, email: `new${n}@example.org` };
  });
  const pending = await Promise.all(people.map(startRegistration));
  expect(
    tally(await Promise.all(pending.map((body) => server.anyone.post('/verify', body)))),
  ).toEqual({ 200: 200 });
  expect(
    tally(await Promise.all(people.map((body) => server.anyone.post('/signin', body)))),
  ).toEqual({ 200: 200 });
}, 90_000);

test('a roster entry gets ten codes a day, from wherever they are asked for', async () => {
  await server.addRosterEntry({ employeeId: '1002' });
  const pending = await startRegistration();
  const answers = await atOnce(12, (n) =>
    forwardedFor(`198.51.100.${n}`).post('/register', applicant),
  );
  expect(tally(answers)).toEqual({ 200: 9, 429: 3 });
  expect((await server.anyone.post('/register/resend', pending)).body.message).toBe(
    'Too many tries. Try again in 24 hours.',
  );
  expect(server.mails).toHaveLength(10);
});

test('a roster entry gets ten wrong codes a day, over all of its registrations', async () => {
  await server.addRosterEntry({ employeeId: '1002' });
  for (const pending of [await startRegistration(), await startRegistration()]) {
    const wrong = { ...pending, code: otherThan(pending.code) };
    expect(
      tally(await atOnce(5, (n) => forwardedFor(`198.51.100.${n}`).post('/verify', wrong))),
    ).toEqual({ 400: 5 });
  }
  expect(await server.anyone.post('/verify', await startRegistration())).toMatchObject(tooMany);
});

test('an IPv6 /64 is one address, and so are both spellings of an IPv4 one', () => {
  expect(networkOf('2001:db8:1:2::1')).toBe(networkOf('2001:db8:1:2:ffff::9'));
  expect(networkOf('2001:db8:1:2::1')).not.toBe(networkOf('2001:db8:1:3::1'));
  expect(networkOf('::ffff:203.0.113.9')).toBe(networkOf('203.0.113.9'));
});
