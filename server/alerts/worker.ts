// graphile-worker wakes the outbox and keeps the schedule, across any number of processes.
import { setTimeout as pause } from 'node:timers/promises';
import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { clearExpiredAccess } from '../accounts/clear-expired';
import type { Context } from '../context';
import { failStuckClaims } from './claims';
import { clearOldMessages } from './clear-old-messages';
import type { Outbox } from './outbox';
import { SEND_TASK } from './queue-alerts';

// In UTC, so the clearing falls in the night across the US.
const CRONTAB = `
* * * * * plan_sweeps
17 8 * * * clear ?fill=1d`;

const HALF_MINUTE_MS = 30_000;
const RESTART_AFTER_MS = 2_000;

function optionsFor(context: Context, outbox: Outbox): RunnerOptions {
  const { db, logger } = context;
  // The library would store and log a thrown error whole, a query's parameters included.
  const logFailure = (err: unknown): void => logger.error({ err }, 'A scheduled task failed');
  return {
    pgPool: db.$client,
    concurrency: 2,
    pollInterval: 1_000,
    noHandleSignals: true,
    useNodeTime: true,
    // Unbatched, finishing a task while the database is away is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') logger.warn(message.split('\n')[0]);
    }),
    crontab: CRONTAB,
    // No task waits for sending, or a hanging channel would hold up the next wake.
    taskList: {
      [SEND_TASK]: () => void outbox.send(),
      // A crontab has nothing finer than a minute.
      plan_sweeps: async (_payload, { job, addJob }) => {
        await addJob('sweep', {});
        await addJob('sweep', {}, { runAt: new Date(job.run_at.getTime() + HALF_MINUTE_MS) });
      },
      sweep: async () => {
        await failStuckClaims(context).catch(logFailure);
        void outbox.send();
      },
      clear: async () => {
        await clearExpiredAccess(context).catch(logFailure);
        await clearOldMessages(context).catch(logFailure);
      },
    },
  };
}

/** Returns a function that stops the worker. */
export async function startWorker(context: Context, outbox: Outbox): Promise<() => Promise<void>> {
  const options = optionsFor(context, outbox);
  let runner: Runner | undefined = await run(options);
  let stopped = false;

  // The library ends its runner when the database has been away for some minutes.
  async function keepRunning(): Promise<void> {
    while (!stopped) {
      if (runner) void outbox.send();
      await (runner ? Promise.allSettled([runner.promise]) : pause(RESTART_AFTER_MS));
      runner = stopped ? undefined : await run(options).catch(() => undefined);
    }
    await runner?.stop();
  }
  const running = keepRunning();

  return async () => {
    stopped = true;
    await Promise.allSettled([runner?.stop(), running]);
  };
}
