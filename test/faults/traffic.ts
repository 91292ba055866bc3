// Substitutes who race for jobs and punch, on both servers, and try again as the app does.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { addDays } from '@earlybell/domain/calendar-date';
import { dateAt } from '@earlybell/domain/school-time';
import { systemClock } from '../../server/context';
import { atOnce } from '../support/account-steps';
import { apiClient } from '../support/api-client';
import { ZONE } from '../support/chicago';
import type { TestAccount } from '../support/test-server';
import type { Installation } from './installation';

const CREWS = 4;
const CREW_SIZE = 3;
const RETRY_AFTER_MS = 250;

// The production build runs on the real clock.
export const daysFromNow = (days: number) => addDays(dateAt(systemClock.now(), ZONE), days);

/** What the phones were told. */
export interface Ledger {
  tries: { status: number | 'no answer'; ms: number }[];
  accepts: { jobId: string; personId: string }[];
  punches: { id: string; jobId: string }[];
  contestedJobIds: string[];
}

export function startTraffic(site: Installation) {
  const ledger: Ledger = { tries: [], accepts: [], punches: [], contestedJobIds: [] };
  let turn = 0;
  let stopped = false;

  /** True for a success, false for a refusal. */
  async function postUntilAnswered({ token }: TestAccount, path: string, body?: object) {
    for (; ; await pause(RETRY_AFTER_MS)) {
      const { url } = site.servers[turn++ % site.servers.length]!;
      if (!url) continue;
      const started = performance.now();
      const { status } = await apiClient(url, token)
        .post(path, body)
        .catch(() => ({ status: 'no answer' as const }));
      ledger.tries.push({ status, ms: performance.now() - started });
      if (status !== 'no answer' && status < 500) return status === 200;
    }
  }

  async function accept(person: TestAccount, jobId: string) {
    if (await postUntilAnswered(person, `/jobs/${jobId}/accept`))
      ledger.accepts.push({ jobId, personId: person.id });
  }

  async function workDay(
    person: TestAccount,
    job: { id: string; startsAt: string; endsAt: string },
  ) {
    for (const [type, at] of Object.entries({ in: job.startsAt, out: job.endsAt })) {
      const punch = { id: randomUUID(), jobId: job.id };
      if (!(await postUntilAnswered(person, '/punches', { ...punch, type, at })))
        throw new Error(`A punch ${type} was refused.`);
      ledger.punches.push(punch);
    }
  }

  /** In each round, everyone goes for the same two overlapping jobs and punches a past day. */
  async function runCrew() {
    const crew = await atOnce(CREW_SIZE, () => site.addSubstitute());
    const school = await site.addSchool();
    for (let round = 1; !stopped; round++) {
      const open = await atOnce(2, () => site.addJob({ school, date: daysFromNow(round) }));
      ledger.contestedJobIds.push(...open.map(({ id }) => id));
      const pastDay = { school, date: daysFromNow(-round) };
      await Promise.all(
        crew.flatMap((person) => [
          ...open.map(({ id }) => accept(person, id)),
          site.addAssignment(person, pastDay).then((job) => workDay(person, job)),
        ]),
      );
    }
  }
  const running = atOnce(CREWS, runCrew);

  return {
    /** Resolves once more work has gone through. */
    async flowing() {
      const goal = ledger.punches.length + 2 * CREWS * CREW_SIZE;
      while (ledger.punches.length < goal) await Promise.race([pause(20), running]);
    },
    async stop() {
      stopped = true;
      await running;
      return ledger;
    },
  };
}

export type Traffic = ReturnType<typeof startTraffic>;
