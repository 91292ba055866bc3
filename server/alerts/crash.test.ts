import { fork } from 'node:child_process';
import { once } from 'node:events';
import { count } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/server/databases';
import { startMailCatcher } from '../../dev/server/mail-catcher';
import { addCrowd, closedGate } from '../../test/support/alerting';
import { chicagoTime } from '../../test/support/chicago';
import { factories } from '../../test/support/factories';
import { createTestDatabase } from '../../test/support/template-database';
import { TEST_SETTINGS } from '../../test/support/test-server';
import { closeContext, createContext } from '../context';
import { messages } from '../db/schema';
import { readSettings } from '../settings';
import { queueJobAlerts } from './queue-alerts';

const PEOPLE = 100;
const IN_FLIGHT = 32;

test('with a process killed mid-send, another sends the rest and nobody hears twice', async () => {
  const recipients: string[] = [];
  const gate = closedGate();
  const smtp = await startMailCatcher(({ to }) => {
    recipients.push(to);
    return gate.opened;
  });
  const DATABASE_URL = await createTestDatabase();
  // Mail is held for as long as the second process takes to start.
  const SMTP_URL = `${smtp.url}?socketTimeout=60000`;
  const env = { ...TEST_SETTINGS, DATABASE_URL, SMTP_URL, LOG_LEVEL: 'error' };
  const context = createContext(readSettings(env), { clock: { now: () => chicagoTime('06:00') } });
  onTestFinished(async () => {
    await Promise.all([closeContext(context), smtp.stop()]);
    await dropDatabase(DATABASE_URL);
  });

  async function startProcess() {
    const child = fork('test/support/server-process.ts', {
      execArgv: ['--import', 'tsx'],
      env: { NODE_ENV: 'test', ...env },
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    await once(child, 'message');
    return child;
  }

  async function statuses() {
    const rows = await context.db
      .select({ status: messages.status, total: count() })
      .from(messages)
      .groupBy(messages.status);
    return Object.fromEntries(rows.map(({ status, total }) => [status, total]));
  }

  const add = factories(context, '');
  const [doomed, job] = await Promise.all([startProcess(), add.addJob(), addCrowd(add, PEOPLE)]);
  await context.db.transaction((tx) => queueJobAlerts(context, tx, [job]));
  await expect.poll(statuses).toMatchObject({ claimed: IN_FLIGHT });
  // A process that starts takes up what is waiting, with no wake.
  const survivor = await startProcess();
  await expect.poll(statuses).toMatchObject({ claimed: 2 * IN_FLIGHT });

  doomed.kill('SIGKILL');
  await once(doomed, 'exit');
  gate.open();
  await expect.poll(statuses).toEqual({ sent: PEOPLE - IN_FLIGHT, claimed: IN_FLIGHT });

  survivor.send(chicagoTime('06:02'));
  await once(survivor, 'message');
  await context.db.execute("select graphile_worker.add_job('sweep')");
  await expect.poll(statuses).toEqual({ sent: PEOPLE - IN_FLIGHT, failed: IN_FLIGHT });
  expect(recipients.length).toBeGreaterThan(PEOPLE - IN_FLIGHT);
  expect(new Set(recipients).size).toBe(recipients.length);
}, 90_000);
