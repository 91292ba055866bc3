import { Refusal } from '@earlybell/domain/refusal';

/** A 5xx or a lost call may go better next time. Any other refusal will not. */
export const worthRetrying = (error: unknown): boolean =>
  !(error instanceof Refusal && error.status < 500);
