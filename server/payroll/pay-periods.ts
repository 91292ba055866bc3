import type { PageQuery } from '@earlybell/domain/contract/fields';
import type { PayPeriod } from '@earlybell/domain/contract/payroll';
import type { Page } from '@earlybell/domain/contract/shapes';
import { eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import { keyset } from '../db/keyset';
import { payPeriods } from '../db/schema';

const { closedBy, ...periodColumns } = getTableColumns(payPeriods);

const latestFirst = keyset<PayPeriod>(
  [{ by: payPeriods.number, of: (period) => period.number, schema: z.int32() }],
  'desc',
);

export async function listPayPeriods(
  db: Queryable,
  { cursor, limit }: PageQuery,
): Promise<Page<PayPeriod>> {
  const rows = await db
    .select(periodColumns)
    .from(payPeriods)
    .where(latestFirst.after(cursor))
    .orderBy(...latestFirst.orderBy)
    .limit(limit + 1);
  return latestFirst.page(rows, limit);
}

export async function findPayPeriod(db: Queryable, id: string): Promise<PayPeriod | undefined> {
  const [period] = await db.select(periodColumns).from(payPeriods).where(eq(payPeriods.id, id));
  return period;
}

export const lastPayPeriod = async (db: Queryable): Promise<PayPeriod | undefined> =>
  (await listPayPeriods(db, { limit: 1 })).items[0];
