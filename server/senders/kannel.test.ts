import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { listenOnLoopback } from '../../test/support/alerting';
import { kannelSender } from './kannel';

const secret = crypto.randomUUID();
const queries: Record<string, string>[] = [];

// Answers with the status that the path names, and repeats the request, as some gateways do.
const gateway = createServer(({ url = '' }, response) => {
  const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
  queries.push(Object.fromEntries(searchParams));
  if (pathname === '/drop') response.destroy();
  else response.writeHead(Number(pathname.slice(1))).end(url);
});
const address = await listenOnLoopback(gateway);
afterAll(() => void gateway.close());

const message = { to: '+13125550123', text: 'Art & PE #1 100%\r\n&to=+13125550199' };
const sendTo = (place: string) =>
  kannelSender(`http://${place}?username=earlybell&password=${secret}`).send(message);

test('the number and the text arrive whole, beside the credentials', async () => {
  await sendTo(`${address}/202`);
  expect(queries.at(-1)).toEqual({ username: 'earlybell', password: secret, ...message });
});

test.each([
  ['a refusal', `${address}/403`, 'answered 403'],
  ['a passing failure', `${address}/503`, 'answered 503'],
  ['a dropped connection', `${address}/drop`, 'did not answer'],
  ['an address that cannot be fetched', `user:${secret}@${address}/202`, 'did not answer'],
])('%s fails the send with no trace of the password', async (_trouble, place, words) => {
  const error = inspect(await sendTo(place).catch((thrown: unknown) => thrown));
  expect(error).toContain(words);
  expect(error).not.toContain(secret);
});
