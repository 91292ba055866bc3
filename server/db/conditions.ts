import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, but as one parameter, so the list may be of any length. */
export const isAnyOf = (column: SQLWrapper, values: readonly (string | number)[]): SQL =>
  sql`${column} = any(${sql.param(values)})`;

/** Like `and`, for a list that is never empty. */
export const allOf = (conditions: readonly SQLWrapper[]): SQL =>
  sql`(${sql.join([...conditions], sql` and `)})`;

/** Like `in (subquery)`, but the subquery runs exactly once, as one that locks rows must. */
export const isAmong = (column: SQLWrapper, subquery: SQLWrapper): SQL =>
  sql`${column} = any(array${subquery})`;
