import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Attention, DaySummary, SchoolDay } from '@earlybell/domain/contract/board';
import type { PageQuery } from '@earlybell/domain/contract/fields';
import type { Page } from '@earlybell/domain/contract/shapes';
import { cancellableStatuses } from '@earlybell/domain/posting-days';
import { and, count, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { jobs, schools, timesheets } from '../db/schema';
import { matchesSearch } from '../db/search';
import { atItsSchool } from '../jobs/job-rows';
import { schoolsByName } from '../schools/list-schools';
import { attentionAt, listJobs } from './board';

const ATTENTION_SHOWN = 2;

export async function summariseDay(context: Context, date: CalendarDate): Promise<DaySummary> {
  const groups = await context.db
    .select({
      status: jobs.status,
      attention: attentionAt(context.clock.now()).as('attention'),
      size: count(),
    })
    .from(jobs)
    // With the date, the day's timesheets are read together and not one by one.
    .leftJoin(timesheets, and(eq(timesheets.jobId, jobs.id), eq(timesheets.date, date)))
    .where(eq(jobs.date, date))
    .groupBy(jobs.status, sql`attention`);

  const counts = { open: 0, filled: 0, completed: 0, cancelled: 0 };
  for (const { status, size } of groups) counts[status] += size;
  const covered = counts.filled + counts.completed;
  const needed = covered + counts.open;

  async function needing(attention: Attention): Promise<DaySummary['attention'][Attention]> {
    const group = groups.find((each) => each.attention === attention);
    if (!group) return { count: 0, first: [] };
    const { items } = await listJobs(context, { date, attention, limit: ATTENTION_SHOWN });
    return { count: group.size, first: items };
  }

  return {
    counts,
    // Rounded down, so that 100% means that no class is without a teacher.
    fillRate: needed === 0 ? null : Math.floor((100 * covered) / needed),
    attention: {
      not_arrived: await needing('not_arrived'),
      starting_soon: await needing('starting_soon'),
    },
  };
}

export async function listSchoolsWithJobs(
  { db }: Context,
  date: CalendarDate,
  { search, cursor, limit }: PageQuery & { search?: string },
): Promise<Page<SchoolDay>> {
  const itsJobs = and(atItsSchool, eq(jobs.date, date), inArray(jobs.status, cancellableStatuses));
  const jobCount = db.$count(jobs, itsJobs);
  const rows = await db
    .select({
      id: schools.id,
      name: schools.name,
      address: schools.address,
      jobCount,
      sortName: schools.searchText,
    })
    .from(schools)
    .where(
      and(gt(jobCount, 0), matchesSearch(schools.searchText, search), schoolsByName.after(cursor)),
    )
    .orderBy(...schoolsByName.orderBy)
    .limit(limit + 1);
  const { items, nextCursor } = schoolsByName.page(rows, limit);
  return { items: items.map(({ sortName, ...school }) => school), nextCursor };
}
