import { CODE_LIFE_MINUTES } from '@earlybell/domain/contract/accounts';
import { Refusal } from '@earlybell/domain/refusal';
import type { Context } from '../context';
import type { Mail } from '../senders/senders';

const purposes = {
  registration: { subject: 'Your Earlybell verification code', use: 'finish registering' },
  reset: { subject: 'Your Earlybell password reset code', use: 'choose a new password' },
};

export const codeMail = (purpose: keyof typeof purposes, to: string, code: string): Mail => ({
  to,
  subject: purposes[purpose].subject,
  text: [
    `Your code is ${code}`,
    `Enter it in Earlybell within ${CODE_LIFE_MINUTES} minutes to ${purposes[purpose].use}.`,
    'Dispatch will never ask you for it. If you did not ask for a code, you can ignore this email.',
  ].join('\n\n'),
});

/** Logs why the mail server failed, and gives the answer for whoever is waiting on a code. */
export function mailFailure({ logger }: Context, err: unknown): Refusal {
  logger.error({ err }, 'A code could not be emailed');
  return new Refusal(503, 'mail_failed', 'The code could not be emailed. Try again in a moment.');
}
