import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_LIFE_MINUTES } from '@earlybell/domain/contract/accounts';
import { addMinutes, type Instant } from '@earlybell/domain/instant';
import { Refusal } from '@earlybell/domain/refusal';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { passwordResets, registrations } from '../db/schema';
import { hashSecret, matchesSecret } from './secrets';

const TRIES = 5;

type CodeTable = typeof registrations | typeof passwordResets;
type StoredCode = { id: string; codeHash: string };

export interface NewCode {
  code: string;
  stored: { codeHash: string; expiresAt: Instant; triesLeft: number };
}

export async function newCode(now: Instant): Promise<NewCode> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expiresAt = addMinutes(now, CODE_LIFE_MINUTES);
  return { code, stored: { codeHash: await hashSecret(code), expiresAt, triesLeft: TRIES } };
}

export function wrongCode(): Refusal {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return new Refusal(400, 'wrong_code', message, { code: message });
}

const isCode = (table: CodeTable, { id, codeHash }: StoredCode): SQL | undefined =>
  and(eq(table.id, id), eq(table.codeHash, codeHash));

/** Spends one of a code's tries, and gives its row back if the code is live and `typed` is right. */
export async function tryCode<Row extends StoredCode>(
  { db, clock }: Context,
  table: CodeTable,
  row: Row | undefined,
  typed: string,
): Promise<Row | undefined> {
  // Side by side, so that the write adds no time by which to tell that there is a code.
  const [matches, spent] = await Promise.all([
    matchesSecret(row?.codeHash, typed),
    row &&
      db
        .update(table)
        .set({ triesLeft: sql`${table.triesLeft} - 1` })
        .where(and(isCode(table, row), gt(table.triesLeft, 0), gt(table.expiresAt, clock.now()))),
  ]);
  return matches && spent?.rowCount ? row : undefined;
}

/** Refuses a code that was used or withdrawn since it was tried. */
export async function redeemCode(
  tx: Transaction,
  table: CodeTable,
  row: StoredCode,
): Promise<void> {
  const { rowCount } = await tx.delete(table).where(isCode(table, row));
  if (!rowCount) throw wrongCode();
}
