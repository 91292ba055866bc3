// Each channel has one line for notices and one for job alerts, and no line waits for another.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { coalesce } from '@earlybell/domain/coalesce';
import { channels } from '@earlybell/domain/contract/shapes';
import type { Context } from '../context';
import { announceMessages } from '../live/announce';
import { claimNext, dropClaims, markFailed, markSent, type Claim, type Line } from './claims';
import { couriersOf, deliver, type Courier } from './deliver';
import { readOutgoing } from './outgoing';
import { priorities } from './queue-alerts';

// While one is at the database, the other keeps the channel busy.
const SENDERS_PER_LINE = 2;
const REPORT_EVERY_MS = 1_000;
const RESUME_AFTER_MS = 3_000;
const TURNS_BETWEEN_SENDS = 8;

export interface Outbox {
  /** Sends all that is due. Resolves when this process has nothing in flight, and never rejects. */
  send(): Promise<void>;
  /** Claims no more, and settles what is claimed. */
  stop(): Promise<void>;
}

/** An idle event loop turns in microseconds and a busy one slowly, so requests go first in a rush. */
async function giveWay(): Promise<void> {
  for (let turn = 0; turn < TURNS_BETWEEN_SENDS; turn++) await nextTurn();
}

async function sendClaimed(context: Context, courier: Courier, claims: Claim[]): Promise<void> {
  const outgoing = await readOutgoing(
    context,
    claims.map(({ id }) => id),
  );
  const sent: number[] = [];
  const failed: number[] = [];
  const sending: Promise<unknown>[] = [];
  for (const message of outgoing) {
    sending.push(
      deliver(context, courier, message).then((taken) =>
        (taken ? sent : failed).push(message.messageId),
      ),
    );
    await giveWay();
  }
  await Promise.all(sending);
  await markSent(context, sent);
  await markFailed(context, failed);
  await dropClaims(
    context,
    claims.filter(({ id }) => !sent.includes(id) && !failed.includes(id)),
  );
}

export function openOutbox(context: Context): Outbox {
  let stopped = false;
  let resuming: ReturnType<typeof setTimeout> | undefined;

  async function drain(line: Line, courier: Courier): Promise<void> {
    let reportedAt: number | undefined;
    while (!stopped) {
      const claims = await claimNext(context, line);
      if (claims.length === 0) break;
      reportedAt ??= performance.now();
      await sendClaimed(context, courier, claims);
      if (performance.now() - reportedAt < REPORT_EVERY_MS) continue;
      reportedAt = performance.now();
      await announceMessages(context.db);
    }
    if (reportedAt !== undefined) await announceMessages(context.db);
  }

  function pause(err: unknown): void {
    if (resuming) return;
    context.logger.error({ err }, 'Sending is paused');
    resuming = setTimeout(() => {
      resuming = undefined;
      void send();
    }, RESUME_AFTER_MS);
  }

  const sendersFor = (line: Line, courier: Courier): (() => Promise<void>)[] =>
    Array.from({ length: SENDERS_PER_LINE }, () =>
      coalesce(() => drain(line, courier).catch(pause)),
    );

  const couriers = couriersOf(context);
  const senders = Object.values(priorities).flatMap((priority) =>
    channels.flatMap((channel) => {
      const courier = couriers[channel];
      return courier ? sendersFor({ channel, priority }, courier) : [];
    }),
  );

  const send = async (): Promise<void> => void (await Promise.all(senders.map((wake) => wake())));
  return {
    send,
    stop: async () => {
      stopped = true;
      await send();
      clearTimeout(resuming);
    },
  };
}
