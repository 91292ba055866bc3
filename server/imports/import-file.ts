import type { ImportKind, ImportQuery, ImportReport } from '@earlybell/domain/contract/imports';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { placeSchools, type PlacedSchool } from './place-schools';
import type { Importer, Plan } from './plan';
import { planRoster } from './plan-roster';
import { planSchools } from './plan-schools';
import { readApart, type ReadRequest } from './read-apart';
import type { FileContents, Numbered } from './reading/read-file';
import type { RosterRow } from './reading/roster-format';
import { unreadable } from './refusals';

interface ItemOf {
  roster: RosterRow;
  schools: PlacedSchool;
}

interface Steps<Kind extends ImportKind> {
  read(request: ReadRequest<Kind>): Promise<FileContents<ItemOf[Kind]>>;
  plan(importer: Importer, rows: Numbered<ItemOf[Kind]>[]): Promise<Plan>;
}

const stepsOf: { [Kind in ImportKind]: Steps<Kind> } = {
  roster: { read: readApart, plan: planRoster },
  schools: { read: (request) => readApart(request).then(placeSchools), plan: planSchools },
};

export async function importFile<Kind extends ImportKind>(
  context: Context,
  actorId: string,
  { dryRun, ...request }: ReadRequest<Kind> & ImportQuery,
): Promise<ImportReport> {
  const steps: Steps<Kind> = stepsOf[request.kind];
  const { good, unclear, ...contents } = await steps.read(request);
  // A preview goes on, since it is where columns are chosen.
  if (unclear && !dryRun) throw unreadable(unclear);

  const { added, updated, problems, warnings } = await context.db.transaction(async (tx) => {
    // Two files at once would lock the same rows in different orders.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('earlybell imports'))`);
    const plan = await steps.plan({ context, tx, actorId }, good);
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
