import { Refusal } from '@earlybell/domain/refusal';

export const unreadable = (message: string): Refusal => new Refusal(400, 'invalid', message);

export const tooLarge = (
  message = 'That file holds too much to read. Save only the columns that you need, as CSV.',
): Refusal => new Refusal(413, 'too_large', message);
