import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { WeeklyHours } from '@earlybell/domain/contract/assignments';
import type { Timesheet } from '@earlybell/domain/contract/shapes';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/database';
import { jobs, preferences, timesheets } from '../db/schema';

const monday = sql<CalendarDate>`date_trunc('week', ${jobs.date}::timestamp)::date`;

const minutesThatAre = (status: Timesheet['status']): SQL<number> =>
  sql`coalesce(sum(${timesheets.minutesWorked}) filter (where ${timesheets.status} = ${status}), 0)::int`;

const statements = prepared((db) => ({
  weeks: db
    .select({
      monday,
      approvedMinutes: minutesThatAre('approved'),
      pendingMinutes: minutesThatAre('pending'),
    })
    .from(jobs)
    .innerJoin(timesheets, eq(timesheets.jobId, jobs.id))
    .where(and(eq(jobs.acceptedBy, sql.placeholder('personId')), gt(timesheets.minutesWorked, 0)))
    .groupBy(monday)
    .orderBy(desc(monday))
    .prepare('weekly_hours'),
  home: db
    .select({ timeZone: preferences.homeTimeZone })
    .from(preferences)
    .where(eq(preferences.personId, sql.placeholder('personId')))
    .prepare('weekly_hours_zone'),
}));

/** Weeks run from Monday. Hours belong to their job's date, as in payroll. */
export async function weeklyHours({ db }: Context, personId: string): Promise<WeeklyHours> {
  const weeks = await statements(db).weeks.execute({ personId });
  const [home] = await statements(db).home.execute({ personId });
  return { weeks, homeTimeZone: home?.timeZone ?? null };
}
