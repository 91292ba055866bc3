import type { ImportReport } from '@earlybell/domain/contract/imports';
import type { Context } from '../context';
import type { Transaction } from '../db/database';

/** What a file would change. A dry run reports it, and an import also carries it out. */
export interface Plan extends Pick<ImportReport, 'added' | 'updated' | 'problems' | 'warnings'> {
  carryOut(): Promise<void>;
}

export interface Importer {
  context: Context;
  tx: Transaction;
  actorId: string;
}

// Few enough for one statement's parameters, and for other requests to get a turn in between.
export const BATCH_ROWS = 1_000;
