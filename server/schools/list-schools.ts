import { id, optionalLongText } from '@earlybell/domain/contract/fields';
import type { DispatchSchool, SchoolQuery } from '@earlybell/domain/contract/schools';
import type { Page } from '@earlybell/domain/contract/shapes';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { keyset } from '../db/keyset';
import { schools } from '../db/schema';
import { matchesSearch } from '../db/search';
import { dispatchSchoolColumns } from './school-rows';

export const schoolsByName = keyset<{ sortName: string; id: string }>([
  { by: schools.searchText, of: (row) => row.sortName, schema: optionalLongText },
  { by: schools.id, of: (row) => row.id, schema: id },
]);

export async function listSchools(
  { db }: Context,
  { search, retired, cursor, limit }: SchoolQuery,
): Promise<Page<DispatchSchool>> {
  const rows = await db
    .select({ ...dispatchSchoolColumns, sortName: schools.searchText })
    .from(schools)
    .where(
      and(
        eq(schools.retired, retired),
        matchesSearch(schools.searchText, search),
        schoolsByName.after(cursor),
      ),
    )
    .orderBy(...schoolsByName.orderBy)
    .limit(limit + 1);
  const { items, nextCursor } = schoolsByName.page(rows, limit);
  return { items: items.map(({ sortName, ...school }) => school), nextCursor };
}
