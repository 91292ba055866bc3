import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bothOrNeither, isPosition, wallTime } from './columns';
import { employees } from './employees';
import { schools } from './schools';

const owner = {
  personId: uuid()
    .notNull()
    .references(() => employees.id),
};

/** Every account has a row, and no unregistered entry does. */
export const preferences = pgTable(
  'preferences',
  {
    ...owner,
    subjects: text().array().notNull().default([]),
    maxDistanceMiles: integer().notNull().default(25),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    homeLabel: text(),
    homeTimeZone: text(),
    alertPush: boolean().notNull().default(true),
    alertSms: boolean().notNull().default(false),
    alertEmail: boolean().notNull().default(true),
    /** Monday is 1. */
    weekdaysOff: smallint().array().notNull().default([]),
    quietFrom: wallTime(),
    quietUntil: wallTime(),
    unsubscribeToken: uuid().notNull().defaultRandom(),
  },
  (table) => [
    primaryKey({ columns: [table.personId] }),
    uniqueIndex('preferences_unsubscribe_token').on(table.unsubscribeToken),
    index('preferences_by_latitude').on(table.homeLat),
    check('preferences_distance', sql`${table.maxDistanceMiles} between 1 and 100`),
    check('preferences_home_position', isPosition(table.homeLat, table.homeLng)),
    check('preferences_home_has_zone', bothOrNeither(table.homeLat, table.homeTimeZone)),
    check('preferences_quiet_hours', bothOrNeither(table.quietFrom, table.quietUntil)),
  ],
);

export const unavailableDates = pgTable(
  'unavailable_dates',
  { id: uuid().primaryKey().defaultRandom(), ...owner, date: date().notNull() },
  (table) => [uniqueIndex('unavailable_dates_person_date').on(table.personId, table.date)],
);

/** Dates on which a substitute will work although the weekday is one of their `weekdaysOff`. */
export const freedDates = pgTable('freed_dates', { ...owner, date: date().notNull() }, (table) => [
  primaryKey({ columns: [table.personId, table.date] }),
]);

export const hiddenSchools = pgTable(
  'hidden_schools',
  {
    ...owner,
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
  },
  (table) => [primaryKey({ columns: [table.personId, table.schoolId] })],
);
