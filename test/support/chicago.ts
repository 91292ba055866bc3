// Where and when tests take place, unless they say otherwise.
import { EARTH_RADIUS_MILES } from '@earlybell/domain/distance';
import { instantAt } from '@earlybell/domain/school-time';

export const ZONE = 'America/Chicago';
export const HOME = { lat: 41.85, lng: -87.85 };

/** A Monday. The clocks go forward on the Sunday after it. */
export const TODAY = '2027-03-08';
export const TOMORROW = '2027-03-09';

export const chicagoTime = (time: string, date = TODAY) => instantAt(date, time, ZONE);

export const northOfHome = (miles: number) => ({
  lat: HOME.lat + (miles / EARTH_RADIUS_MILES) * (180 / Math.PI),
  lng: HOME.lng,
});
