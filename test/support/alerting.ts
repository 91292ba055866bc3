// People to alert, and ways to watch what reaches them.
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { northOfHome } from './chicago';
import type { TestServer } from './test-server';

type People = Pick<TestServer, 'addSubstitute'>;
type Preferences = NonNullable<Parameters<People['addSubstitute']>[0]>['preferences'];

export async function addOnEveryChannel(server: People, preferences: Preferences = {}) {
  const person = await server.addSubstitute({ preferences: { alertSms: true, ...preferences } });
  await person.put('/push-token', { token: `phone-of-${person.employeeId}` });
  return person;
}

/** Substitutes who take email and texts, nearest to the default school first. */
export async function addCrowd(server: People, count: number) {
  const farthestFirst = Array.from({ length: count }, (_, index) =>
    server.addSubstitute({
      preferences: { alertSms: true, homeLat: northOfHome((index - count) / 10).lat },
    }),
  );
  return (await Promise.all(farthestFirst)).reverse();
}

/** Something for a stand-in to wait on, until the test opens it or ends. */
export function closedGate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  onTestFinished(() => open());
  return { open, opened };
}

export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Resolves once the socket is let in or turned away. */
export async function openSocket(serverUrl: string, token: unknown) {
  const socket = io(serverUrl, {
    path: '/api/live',
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const events: Parameters<Parameters<typeof socket.onAny>[0]>[] = [];
  socket.onAny((...event) => events.push(event));
  await new Promise((resolve) =>
    socket.once('connect', () => resolve(null)).once('connect_error', resolve),
  );
  const heard = (name: string) => events.filter(([each]) => each === name).map(([, data]) => data);
  return { socket, events, heard };
}
