// Done here and not in the file's reader, which would have to load 100 MB of ZIP codes again.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { inBatches } from '@earlybell/domain/batches';
import type { School } from '@earlybell/domain/contract/shapes';
import { milesBetween, type Position } from '@earlybell/domain/distance';
import { findNamedTown, findPlace } from '../places/geocode';
import { locateSchool } from '../schools/locate-school';
import { excerpt } from './reading/file-format';
import type { FileContents } from './reading/read-file';
import type { SchoolRow } from './reading/school-format';

export type PlacedSchool = Omit<School, 'id'>;

const SAME_AREA_MILES = 100;
const ROWS_BETWEEN_REQUESTS = 50;

/** An American address with an eastern longitude has lost its minus sign, or has no degrees at all. */
function nearItsAddress(position: Position, address: string): Position | null {
  const place = position.lng > 0 && findPlace(address);
  if (!place) return position;
  const readings = [position, { ...position, lng: -position.lng }];
  return readings.find((reading) => milesBetween(reading, place) < SAME_AREA_MILES) ?? null;
}

/** Nobody sees where an imported school lands, so a mistyped ZIP code must not move it. */
function whyUnplaceable(address: string): string | undefined {
  const place = findPlace(address);
  if (!place) {
    return `“${excerpt(address)}” could not be placed. Add its ZIP code, or its latitude and longitude in degrees.`;
  }
  const town = findNamedTown(address);
  return town && milesBetween(place, town) > SAME_AREA_MILES
    ? `Its ZIP code is that of ${place.label}, far from ${town.label}. Correct one of them.`
    : undefined;
}

export async function placeSchools(
  read: FileContents<SchoolRow>,
): Promise<FileContents<PlacedSchool>> {
  const placed: FileContents<PlacedSchool> = { ...read, good: [], problems: [...read.problems] };
  for (const batch of inBatches(read.good, ROWS_BETWEEN_REQUESTS)) {
    for (const { row, item } of batch) {
      const { name, address, position } = item;
      const exact = position && nearItsAddress(position, address);
      const message = !exact && whyUnplaceable(address);
      if (message) placed.problems.push({ row, message });
      else placed.good.push({ row, item: { name, address, ...locateSchool(address, exact) } });
    }
    await nextTurn();
  }
  return placed;
}
