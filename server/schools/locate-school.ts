import type { School } from '@earlybell/domain/contract/shapes';
import type { Position } from '@earlybell/domain/distance';
import { geocode } from '../places/geocode';
import { timeZoneAt } from '../places/time-zone';

type Location = Pick<School, 'lat' | 'lng' | 'timeZone' | 'approximate'>;

export function locateSchool(address: string, exact: Position | null): Location {
  const { lat, lng } = exact ?? geocode(address);
  return { lat, lng, timeZone: timeZoneAt({ lat, lng }), approximate: exact === null };
}

export const hasMoved = (before: Location, after: Location): boolean =>
  before.lat !== after.lat || before.lng !== after.lng || before.approximate !== after.approximate;
