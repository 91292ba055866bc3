import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export const countWhere = (condition: SQLWrapper): SQL<number> =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

/** Unlike Drizzle's `sum`, a number, and 0 over no rows. */
export const sumOf = (amount: SQLWrapper, condition: SQLWrapper = sql`true`): SQL<number> =>
  sql`coalesce(sum(${amount}) filter (where ${condition}), 0)`.mapWith(Number);

/** The row that aggregates with no `group by` always give. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('An aggregate query gave no row.');
  return row;
}
