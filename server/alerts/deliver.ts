import type { Channel } from '@earlybell/domain/contract/shapes';
import type { Context } from '../context';
import type { Outgoing } from './outgoing';
import { writeMail } from './wording/mail';
import { writePush } from './wording/push';
import { writeText } from './wording/text';

// For a sender that has no timeouts of its own, or a server that trickles. A claim lasts longer.
const DEADLINE_MS = 60_000;

/** Resolves once the far end has taken the message. */
export type Courier = (message: Outgoing) => Promise<void>;

/** A courier for each channel that this process has. */
export function couriersOf(context: Context): Record<Channel, Courier | undefined> {
  const { settings, mail, noticeMail, sms, push } = context;
  return {
    email: (message) =>
      (message.kind === 'job_alert' ? mail : noticeMail).send({
        to: message.email,
        ...writeMail(message, settings),
      }),
    sms:
      sms &&
      ((message) => sms.send({ to: message.phone, text: writeText(message, settings.PUBLIC_URL) })),
    // Reaching one of a person's phones is enough.
    push:
      push &&
      ((message) =>
        Promise.any(
          message.pushTokens.map((token) => push.send({ token, ...writePush(message) })),
        )),
  };
}

/** Sends once, and tells whether it was taken. */
export async function deliver(
  { logger }: Context,
  courier: Courier,
  message: Outgoing,
): Promise<boolean> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The send timed out.')), DEADLINE_MS);
  });
  try {
    await Promise.race([courier(message), deadline]);
    return true;
  } catch (error) {
    const err: unknown = error instanceof AggregateError ? error.errors[0] : error;
    const { messageId, kind, channel } = message;
    logger.warn({ err, messageId, kind, channel }, 'A message was not sent');
    return false;
  } finally {
    clearTimeout(timer);
  }
}
