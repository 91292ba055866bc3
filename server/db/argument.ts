import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * A placeholder whose value the planner cannot see, so that it keeps one plan for every call.
 * For a prepared statement that takes longer to plan than to run.
 */
export const argument = (name: string, type: string): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

/** `isAnyOf`, for an argument that is a list of ids. */
export const isAnyIdIn = (column: SQLWrapper, name: string): SQL =>
  sql`${column} = any(${argument(name, 'uuid[]')}::uuid[])`;
