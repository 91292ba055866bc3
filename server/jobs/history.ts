import type { Transaction } from '../db/database';
import { jobHistory } from '../db/schema';

type HistoryEntry = Omit<typeof jobHistory.$inferInsert, 'jobId'>;

export async function recordHistory(
  tx: Transaction,
  jobIds: string[],
  entry: HistoryEntry,
): Promise<void> {
  await tx.insert(jobHistory).values(jobIds.map((jobId) => ({ ...entry, jobId })));
}
