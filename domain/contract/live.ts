import type { JobStatus, Offer } from './shapes';

/** Where Socket.IO listens, by websocket only. The session's token goes in `auth.token`. */
export const LIVE_PATH = '/api/live';

export interface Withdrawal {
  postingId: string;
  status: JobStatus;
}

/** What the server tells an open app. The app sends nothing back. */
export interface LiveEvents {
  /** To a substitute: a posting that matches them is new or has changed. */
  offer(offer: Offer): void;
  /** To every substitute but their holders: these postings have no open day left. */
  withdrawn(postings: Withdrawal[]): void;
  /** To a substitute: one of their assignments has changed. */
  assignments(): void;
  /** To dispatch: a job or its hours have changed. */
  board(): void;
  /** To dispatch: alerts or notices have gone out, or failed to. */
  messages(): void;
  /** To everyone: the server may have missed changes. */
  catchUp(): void;
}
