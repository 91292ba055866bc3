import { hash } from 'node:crypto';
import { formatCount } from '@earlybell/domain/format';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@earlybell/domain/instant';
import { Refusal } from '@earlybell/domain/refusal';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';

const allowances = {
  wrongPasswords: { most: 10, minutes: 15 },
  wrongRosterDetails: { most: 10, minutes: 15 },
  failuresFromNetwork: { most: 100, minutes: 15 },
  codesSent: { most: 10, minutes: MINUTES_PER_DAY },
  wrongCodes: { most: 10, minutes: MINUTES_PER_DAY },
};

/** One count, which every server process shares. */
export interface Limit {
  /** Refuses if nothing is left. */
  check(): Promise<void>;
  /** Counts one, or refuses if nothing was left. */
  spend(): Promise<void>;
  /** Like `check`, but waits its turn behind those who are spending at the same moment. */
  pass(): Promise<void>;
  refund(): Promise<void>;
  clear(): Promise<void>;
}

function tooManyTries({ msBeforeNext }: RateLimiterRes): Refusal {
  const minutes = Math.max(1, Math.ceil(msBeforeNext / MS_PER_MINUTE));
  const wait =
    minutes > 60 ? formatCount(Math.ceil(minutes / 60), 'hour') : formatCount(minutes, 'minute');
  return new Refusal(429, 'too_many_tries', `Too many tries. Try again in ${wait}.`);
}

export function limitOn({ db }: Context, name: keyof typeof allowances, ...whose: string[]): Limit {
  const { most, minutes } = allowances[name];
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'guess_counts',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: most,
    duration: minutes * 60,
  });
  const key = hash('sha256', JSON.stringify(whose));

  function refuseFrom(ceiling: number, count: RateLimiterRes | null): void {
    if (count && count.consumedPoints >= ceiling) throw tooManyTries(count);
  }

  return {
    check: async () => refuseFrom(most, await limiter.get(key)),
    spend: async () => refuseFrom(most + 1, await limiter.penalty(key, 1)),
    pass: async () => refuseFrom(most, await limiter.penalty(key, 0)),
    refund: async () => void (await limiter.reward(key)),
    clear: async () => void (await limiter.delete(key)),
  };
}

/** An IPv6 customer holds a whole /64, so all of it counts as one address. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/**
 * Judges a guess, and counts it only if it is wrong. The count comes after the judging, so any
 * number of right guesses can be in flight at once. Past a limit, right and wrong are refused alike.
 */
export async function judgeGuess<Found>(
  context: Context,
  { address, limit }: { address: string; limit?: Limit },
  judge: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const fromNetwork = limitOn(context, 'failuresFromNetwork', networkOf(address));
  const limits = limit ? [limit, fromNetwork] : [fromNetwork];
  for (const each of limits) await each.check();
  const found = await judge();
  for (const each of limits) await (found ? each.pass() : each.spend());
  return found;
}
