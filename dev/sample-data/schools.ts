// Invented schools on invented streets, around a real ZIP code so that typed addresses resolve.
import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { School } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { instantAt, type WallTime } from '@earlybell/domain/school-time';
import { sampleId } from './sample-id';

export const TOWN = { name: 'Evanston, IL', zip: '60201', timeZone: 'America/Chicago' };

export const townTime = (date: CalendarDate, time: WallTime): Instant =>
  instantAt(date, time, TOWN.timeZone);

const levels = {
  elementary: { startTime: '08:00', endTime: '15:00', firstGrade: 2 },
  middle: { startTime: '08:15', endTime: '15:15', firstGrade: 6 },
  high: { startTime: '07:45', endTime: '14:50', firstGrade: 9 },
};
type Level = keyof typeof levels;

export type SampleSchool = School & (typeof levels)[Level];

const school = (
  name: string,
  level: Level,
  address: string,
  lat: number,
  lng: number,
): SampleSchool => ({
  id: sampleId(name),
  name,
  address,
  lat,
  lng,
  timeZone: TOWN.timeZone,
  approximate: false,
  ...levels[level],
});

// prettier-ignore
export const sampleSchools = {
  mapleGrove: school('Maple Grove Elementary', 'elementary', '820 Tamarack St, Evanston, IL 60201', 42.0612, -87.7105),
  lakeview: school('Lakeview Middle School', 'middle', '315 Breakwater Rd, Evanston, IL 60202', 42.0291, -87.6853),
  northside: school('Northside High School', 'high', '4200 Larch Ave, Skokie, IL 60076', 42.0238, -87.7441),
  willowCreek: school('Willow Creek Elementary', 'elementary', '77 Millrace Ln, Wilmette, IL 60091', 42.0794, -87.7362),
  harborPoint: school('Harbor Point Academy', 'elementary', '1130 W Lantern St, Chicago, IL 60640', 41.9712, -87.6626),
  cedarHill: school('Cedar Hill Middle School', 'middle', '960 Quarry Rd, Park Ridge, IL 60068', 42.0105, -87.8489),
  juniperPark: school('Juniper Park School of Arts and Sciences', 'middle', '2518 W Fenwick Ave, Chicago, IL 60645', 42.0079, -87.6958),
  foxRun: school('Fox Run High School', 'high', '6400 Harrier Dr, Morton Grove, IL 60053', 42.0423, -87.7886),
  // Placed by its ZIP alone, as a school is when dispatch has no coordinates for it.
  orchardGate: { ...school('Orchard Gate Elementary', 'elementary', '48 Pippin Ct, Glenview, IL 60025', 42.0758, -87.8223), approximate: true },
  stonebridge: school('Stonebridge High School', 'high', '1900 Tollgate Rd, Deerfield, IL 60015', 42.1705, -87.8672),
  prairieView: school('Prairie View Middle School', 'middle', '505 Bluestem Way, Mount Prospect, IL 60056', 42.0654, -87.9377),
  westfield: school('Westfield Elementary', 'elementary', '230 Granary Rd, Schaumburg, IL 60193', 42.0144, -88.0935),
};
