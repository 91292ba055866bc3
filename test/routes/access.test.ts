import { LIVE_PATH } from '@earlybell/domain/contract/live';
import type { Router } from 'express';
import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { idleCutoff, startSession } from '../../server/accounts/sessions';
import { createApp } from '../../server/app';
import { serverPerFile } from '../support/server-per-file';
import { foundAgency, type Agency } from './agency';
import { send } from './example';
import { table, visitors, type Visitor } from './table';

// With these, the server mounts every route that it has.
const webFolder = 'public';
const settings = {
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
};
const server = serverPerFile({ settings, webFolder });

const anasHome = { homeLat: 41.861937, homeLng: -87.842651, homeLabel: 'Near Larch Lane' };

const routesOf = (router: Pick<Router, 'stack'>): string[] =>
  router.stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? routesOf(handle as Router) : [];
  });

const tokensOf = async (agency: Agency): Promise<Record<Visitor, string | undefined>> => ({
  nobody: undefined,
  deactivated: (await server.addDispatcher({ rosterStatus: 'inactive' })).token,
  expired: await startSession(server.db, agency.ana.id, idleCutoff(server.clock.now())),
  anotherSubstitute: (await server.addSubstitute({ lastName: 'Carter' })).token,
  ana: agency.ana.token,
  dispatcher: agency.dispatcher.token,
});

test('every mounted route has a row in the table', () => {
  const mounted = routesOf(createApp(server.context, webFolder).router);
  expect(new Set(table.map(({ route }) => route))).toEqual(new Set(mounted));
});

for (const { route, example, refused } of table) {
  test(`${route} serves only those it is for`, async () => {
    const agency = await foundAgency(server);
    const { ana, dump } = agency;
    await ana.patch('/preferences', anasHome);
    const tokens = await tokensOf(agency);
    const call = await example(agency);

    async function visit(visitor: Visitor) {
      const { status, body } = await send(agency, route, call, tokens[visitor]);
      const identity = visitor === 'dispatcher' ? [] : [ana.id, ana.email, ana.lastName];
      const unseen = visitor === 'ana' ? [] : [...Object.values(anasHome), ...identity];
      for (const secret of unseen) expect(JSON.stringify(body), visitor).not.toContain(secret);
      return status;
    }

    const before = await dump();
    for (const visitor of visitors.filter((visitor) => refused[visitor])) {
      expect(await visit(visitor), visitor).toBe(refused[visitor]);
    }
    expect(await dump()).toBe(before);
    // A route that is open to nobody in particular reads no token, and a code works only once.
    const welcome = visitors.filter((visitor) => !refused[visitor]);
    for (const visitor of refused.nobody ? welcome : (['nobody'] as const)) {
      expect(await visit(visitor), visitor).toBeOneOf([200, 204]);
    }
  });
}

test('only those who are signed in get live updates', async () => {
  const admitted = [];
  for (const [visitor, token] of Object.entries(await tokensOf(await foundAgency(server)))) {
    const options = { path: LIVE_PATH, transports: ['websocket'], auth: { token }, forceNew: true };
    const socket = io(server.url, options);
    await new Promise((settle) =>
      socket.on('connect_error', settle).on('connect', () => settle(0)),
    );
    if (socket.connected) admitted.push(visitor);
    socket.disconnect();
  }
  expect(admitted).toEqual(['anotherSubstitute', 'ana', 'dispatcher']);
});
