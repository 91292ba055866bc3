import { inBatches } from '@earlybell/domain/batches';
import type { School } from '@earlybell/domain/contract/shapes';
import { formatCount } from '@earlybell/domain/format';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { schools } from '../db/schema';
import { followMoves } from '../schools/follow-moves';
import { hasMoved } from '../schools/locate-school';
import { schoolColumns } from '../schools/school-rows';
import type { PlacedSchool } from './place-schools';
import { BATCH_ROWS, type Importer, type Plan } from './plan';
import type { Numbered } from './reading/read-file';
import { schoolKey } from './reading/school-format';

async function moveSchools(tx: Transaction, moved: School[]): Promise<void> {
  await tx
    .update(schools)
    .set({
      lat: sql`file.lat`,
      lng: sql`file.lng`,
      timeZone: sql`file."timeZone"`,
      approximate: sql`file.approximate`,
    })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(moved)})
        as file(id uuid, lat float8, lng float8, "timeZone" text, approximate boolean)`,
    )
    .where(sql`${schools.id} = file.id`);
}

export async function planSchools({ tx }: Importer, rows: Numbered<PlacedSchool>[]): Promise<Plan> {
  const listed = await tx.select(schoolColumns).from(schools);
  const schoolsByKey = new Map(listed.map((school) => [schoolKey(school), school]));
  const added: PlacedSchool[] = [];
  const moved: School[] = [];

  for (const { item } of rows) {
    const school = schoolsByKey.get(schoolKey(item));
    if (!school) added.push(item);
    // A row without coordinates says nothing new about where a listed school is.
    else if (!item.approximate && hasMoved(school, item)) moved.push({ ...item, id: school.id });
  }

  const approximate = added.filter((school) => school.approximate).length;
  return {
    added: added.length,
    updated: moved.length,
    problems: [],
    warnings: approximate
      ? [
          `There are no coordinates for ${formatCount(approximate, 'school')}, so distances there count from the middle of the ZIP code or town.`,
        ]
      : [],
    async carryOut() {
      for (const batch of inBatches(added, BATCH_ROWS))
        await tx.insert(schools).values(batch).onConflictDoNothing();
      for (const batch of inBatches(moved, BATCH_ROWS)) await moveSchools(tx, batch);
      await followMoves(
        tx,
        moved.map((school) => school.id),
      );
    },
  };
}
