import type { DispatchSchool } from '@earlybell/domain/contract/schools';
import { notFound } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { schools } from '../db/schema';

/** Selects a `School`. */
export const schoolColumns = {
  id: schools.id,
  name: schools.name,
  address: schools.address,
  lat: schools.lat,
  lng: schools.lng,
  timeZone: schools.timeZone,
  approximate: schools.approximate,
};

/** Selects a `DispatchSchool`. */
export const dispatchSchoolColumns = { ...schoolColumns, retired: schools.retired };

/**
 * For whatever sets a job's times: a move to another time zone waits, and then finds that job.
 * Take it before any lock on a person or a job.
 */
export async function holdSchool(tx: Transaction, schoolId: string): Promise<DispatchSchool> {
  const [school] = await tx
    .select(dispatchSchoolColumns)
    .from(schools)
    .where(eq(schools.id, schoolId))
    .for('share');
  if (!school) throw notFound('school');
  return school;
}
