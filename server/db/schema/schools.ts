import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { folded } from '../search';
import { isPosition } from './columns';

export const schools = pgTable(
  'schools',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    timeZone: text().notNull(),
    approximate: boolean().notNull().default(false),
    retired: boolean().notNull().default(false),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(folded(sql`name`)),
  },
  (table) => [
    uniqueIndex('schools_name_address').on(sql`lower(${table.name})`, sql`lower(${table.address})`),
    index('schools_by_name').on(table.searchText, table.id),
    index('schools_by_position').on(table.lat, table.lng, table.id),
    index('schools_search').using('gin', table.searchText.op('gin_trgm_ops')),
    check('schools_position', isPosition(table.lat, table.lng)),
  ],
);
