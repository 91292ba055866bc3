import { sql, type SQL } from 'drizzle-orm';
import { isAmong } from '../db/conditions';
import type { Queryable } from '../db/database';
import { employees, jobs, schools } from '../db/schema';
import { matchesSearch } from '../db/search';

const FEW = 200;

// Shown the ids, the planner takes longer to weigh each one than the query takes to run.
const unseen = (ids: string[]): SQL => sql`(select unnest(${sql.param(ids)}::uuid[]))`;

/** The ids that a search finds, or null if they are many. */
async function findFew(
  db: Queryable,
  table: typeof employees | typeof schools,
  search: string,
): Promise<string[] | null> {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(matchesSearch(table.searchText, search))
    .limit(FEW + 1);
  return rows.length > FEW ? null : rows.map((row) => row.id);
}

/**
 * The jobs of the substitutes and schools that a search finds, unless those are many.
 * A narrow search is quickest from what it finds, and a broad one from the top of the list.
 * The planner cannot tell the two apart.
 */
export async function narrowedBy(db: Queryable, search: string): Promise<SQL | undefined> {
  const [personIds, schoolIds] = await Promise.all([
    findFew(db, employees, search),
    findFew(db, schools, search),
  ]);
  if (!personIds || !schoolIds) return undefined;
  return sql`(${isAmong(jobs.acceptedBy, unseen(personIds))} or ${isAmong(jobs.schoolId, unseen(schoolIds))})`;
}
