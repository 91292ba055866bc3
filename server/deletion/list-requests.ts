import type {
  DeletionPage,
  DeletionQuery,
  DeletionRequest,
} from '@earlybell/domain/contract/deletion';
import { id, instant } from '@earlybell/domain/contract/fields';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { keyset } from '../db/keyset';
import { deletionRequests, employees } from '../db/schema';
import { employeeColumns } from '../roster/employee-rows';

const newestFirst = keyset<DeletionRequest>(
  [
    { by: deletionRequests.requestedAt, of: (request) => request.requestedAt, schema: instant },
    { by: deletionRequests.id, of: (request) => request.id, schema: id },
  ],
  'desc',
);

const selectRequests = (
  db: Queryable,
  where: SQL | undefined,
  limit: number,
): Promise<DeletionRequest[]> =>
  db
    .select({
      id: deletionRequests.id,
      employee: employeeColumns,
      requestedAt: deletionRequests.requestedAt,
      status: deletionRequests.status,
    })
    .from(deletionRequests)
    .innerJoin(employees, eq(employees.id, deletionRequests.personId))
    .where(where)
    .orderBy(...newestFirst.orderBy)
    .limit(limit);

export async function getRequest(db: Queryable, requestId: string): Promise<DeletionRequest> {
  const [request] = await selectRequests(db, eq(deletionRequests.id, requestId), 1);
  if (!request) throw notFound('deletion request');
  return request;
}

export async function listRequests(
  db: Queryable,
  { status, cursor, limit }: DeletionQuery,
): Promise<DeletionPage> {
  const listed = and(status && eq(deletionRequests.status, status), newestFirst.after(cursor));
  return {
    ...newestFirst.page(await selectRequests(db, listed, limit + 1), limit),
    openCount: await db.$count(deletionRequests, eq(deletionRequests.status, 'open')),
  };
}
