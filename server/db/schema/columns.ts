import { toInstant, type Instant } from '@earlybell/domain/instant';
import type { WallTime } from '@earlybell/domain/school-time';
import { sql, type SQL } from 'drizzle-orm';
import { customType, type PgColumn } from 'drizzle-orm/pg-core';

// Both read as the contract writes them, so a row needs no mapping on its way out.
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: toInstant,
});

export const wallTime = customType<{ data: WallTime; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (time) => time.slice(0, 'HH:mm'.length),
});

export const bothOrNeither = (a: PgColumn, b: PgColumn): SQL =>
  sql`(${a} is null) = (${b} is null)`;

export const isPosition = (lat: PgColumn, lng: PgColumn): SQL =>
  sql`${bothOrNeither(lat, lng)} and abs(${lat}) <= 90 and abs(${lng}) <= 180`;
