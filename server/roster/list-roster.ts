import { id, optionalLongText } from '@earlybell/domain/contract/fields';
import type { RosterCounts, RosterEntry, RosterQuery } from '@earlybell/domain/contract/roster';
import type { Employee, Page } from '@earlybell/domain/contract/shapes';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq, not, sql } from 'drizzle-orm';
import { countWhere, onlyRow } from '../db/aggregates';
import type { Queryable } from '../db/database';
import { keyset } from '../db/keyset';
import { employees, preferences } from '../db/schema';
import { matchesSearch } from '../db/search';
import { employeeColumns } from './employee-rows';

const sortName = sql<string>`lower(${employees.lastName})`;
// The same order. For a search, the planner would sometimes walk the whole index of names.
const unindexedName = sql`${sortName} || ''`;
const fullName = sql<string>`trim(${employees.searchText})`;

const byLastName = keyset<{ sortName: string; fullName: string; id: string }>([
  { by: sortName, of: (row) => row.sortName, schema: optionalLongText },
  { by: fullName, of: (row) => row.fullName, schema: optionalLongText },
  { by: employees.id, of: (row) => row.id, schema: id },
]);

export async function listRoster(
  db: Queryable,
  { search, role, rosterStatus, registered, cursor, limit }: RosterQuery,
): Promise<Page<Employee>> {
  const rows = await db
    .select({ ...employeeColumns, sortName, fullName })
    .from(employees)
    .where(
      and(
        matchesSearch(employees.searchText, search),
        role && eq(employees.role, role),
        rosterStatus && eq(employees.rosterStatus, rosterStatus),
        registered === undefined ? undefined : eq(employees.registered, registered),
        byLastName.after(cursor),
      ),
    )
    .orderBy(...(search ? [unindexedName] : []), ...byLastName.orderBy)
    .limit(limit + 1);
  const { items, nextCursor } = byLastName.page(rows, limit);
  return { items: items.map(({ sortName, fullName, ...employee }) => employee), nextCursor };
}

export async function countRoster(db: Queryable): Promise<RosterCounts> {
  const active = eq(employees.rosterStatus, 'active');
  const counts = {
    active: countWhere(active),
    registered: countWhere(sql`${active} and ${employees.registered}`),
    inactive: countWhere(not(active)),
  };
  return onlyRow(await db.select(counts).from(employees));
}

export async function getRosterEntry(db: Queryable, personId: string): Promise<RosterEntry> {
  const [entry] = await db
    .select({
      ...employeeColumns,
      rosterEmail: employees.rosterEmail,
      textsOn: preferences.alertSms,
    })
    .from(employees)
    .leftJoin(preferences, eq(preferences.personId, employees.id))
    .where(eq(employees.id, personId));
  if (!entry) throw notFound('employee');
  return { ...entry, textsOn: entry.textsOn ?? false };
}
