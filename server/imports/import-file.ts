import type { ImportKind, ImportQuery, ImportReport } from '@earlybell/domain/contract/imports';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Importer, Plan } from './plan';
import { planRoster } from './plan-roster';
import { planSchools } from './plan-schools';
import { readApart, type ReadRequest } from './read-apart';
import type { RowOf } from './reading/formats';
import type { Numbered } from './reading/read-file';
import { unreadable } from './refusals';

const planners: {
  [Kind in ImportKind]: (importer: Importer, rows: Numbered<RowOf[Kind]>[]) => Promise<Plan>;
} = { roster: planRoster, schools: planSchools };

export async function importFile<Kind extends ImportKind>(
  context: Context,
  actorId: string,
  { dryRun, ...request }: ReadRequest<Kind> & ImportQuery,
): Promise<ImportReport> {
  const { good, unclear, ...contents } = await readApart<Kind>(request);
  // A preview goes on, since it is where columns are chosen.
  if (unclear && !dryRun) throw unreadable(unclear);

  const { added, updated, problems, warnings } = await context.db.transaction(async (tx) => {
    // Two files at once would lock the same rows in different orders.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('earlybell imports'))`);
    const plan = await planners[request.kind]({ context, tx, actorId }, good);
    if (!dryRun) await plan.carryOut();
    return plan;
  });

  return {
    added,
    updated,
    unchanged: good.length - added - updated - problems.length,
    ...contents,
    problems: [...contents.problems, ...problems].sort((a, b) => a.row - b.row),
    warnings: [...contents.warnings, ...warnings],
  };
}
