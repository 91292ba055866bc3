import { sql, type SQL } from 'drizzle-orm';

/**
 * A placeholder whose value the planner cannot see, so that it keeps one plan for every call.
 * For a prepared statement that takes longer to plan than to run.
 */
export const argument = (name: string, type: string): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
