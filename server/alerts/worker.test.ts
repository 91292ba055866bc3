import { MINUTES_PER_DAY } from '@earlybell/domain/instant';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { messages, sessions } from '../db/schema';
import { openOutbox } from './outbox';
import { startWorker } from './worker';

const server = serverPerFile();
const desk = dispatchDesk(server);

test('a server that was down last night clears old sessions and alerts when it starts', async ({
  onTestFinished,
}) => {
  const counts = () => Promise.all([server.db.$count(sessions), server.db.$count(messages)]);
  await server.addSubstitute();
  await desk.post();
  await server.outboxSettled();
  expect(await counts()).toEqual([2, 1]);

  server.clock.advance(100 * MINUTES_PER_DAY);
  await server.db.execute(
    sql`update graphile_worker._private_known_crontabs
      set known_since = now() - interval '2 days', last_execution = null`,
  );
  onTestFinished(await startWorker(server.context, openOutbox(server.context)));
  await expect.poll(counts).toEqual([0, 0]);
});
