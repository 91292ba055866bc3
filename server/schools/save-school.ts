import type { DispatchSchool, NewSchool, SchoolChange } from '@earlybell/domain/contract/schools';
import type { Position } from '@earlybell/domain/distance';
import { invalidField, notFound, ruleRefusal, type Refusal } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { violates } from '../db/errors';
import { schools } from '../db/schema';
import { followMoves } from './follow-moves';
import { hasMoved, locateSchool } from './locate-school';
import { dispatchSchoolColumns } from './school-rows';

const alreadyListed = (): Refusal =>
  ruleRefusal('exists', 'A school with that name and address is already listed, or retired.');

function givenPosition({ lat = null, lng = null }: SchoolChange): Position | null {
  if (lat === null && lng === null) return null;
  if (lat === null) throw invalidField('lat', 'Give a latitude with the longitude.');
  if (lng === null) throw invalidField('lng', 'Give a longitude with the latitude.');
  return { lat, lng };
}

export async function addSchool({ db }: Context, given: NewSchool): Promise<DispatchSchool> {
  const [school] = await db
    .insert(schools)
    .values({ ...given, ...locateSchool(given.address, givenPosition(given)) })
    .onConflictDoNothing()
    .returning(dispatchSchoolColumns);
  if (!school) throw alreadyListed();
  return school;
}

/** Exact coordinates stay until others, or null ones, are given. Approximate ones follow the address. */
function withChange(school: DispatchSchool, change: SchoolChange): DispatchSchool {
  const { lat, lng, ...details } = change;
  const changed = { ...school, ...details };
  // A ZIP's centre that is sent back as it was read is still not the school's own position.
  const untouched =
    (lat === undefined && lng === undefined) || (lat === school.lat && lng === school.lng);
  const followsAddress = school.approximate && changed.address !== school.address;
  if (untouched && !followsAddress) return changed;
  return { ...changed, ...locateSchool(changed.address, untouched ? null : givenPosition(change)) };
}

export async function changeSchool(
  { db }: Context,
  id: string,
  change: SchoolChange,
): Promise<DispatchSchool> {
  try {
    return await db.transaction(async (tx) => {
      const [before] = await tx
        .select(dispatchSchoolColumns)
        .from(schools)
        .where(eq(schools.id, id))
        .for('no key update');
      if (!before) throw notFound('school');
      const after = withChange(before, change);
      await tx.update(schools).set(after).where(eq(schools.id, id));
      if (hasMoved(before, after)) await followMoves(tx, [id]);
      return after;
    });
  } catch (error) {
    throw violates(error, 'schools_name_address') ? alreadyListed() : error;
  }
}
