import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Channel } from '@earlybell/domain/contract/shapes';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/database';
import { employees, jobs, messages, preferences, schools } from '../db/schema';
import { atItsSchool, jobColumns } from '../jobs/job-rows';
import { day, fromOpenDays, isOpen, matches } from '../jobs/matching';
import { isJobAlert } from './message-facts';
import { takesAlertsBy, takesNoticesBy, theirPushTokens } from './reachable';
import type { News } from './wording/news';

export interface Outgoing extends News {
  messageId: number;
  channel: Channel;
  email: string;
  phone: string;
  pushTokens: string[];
}

const outgoingStatement = prepared((db) => {
  const now = sql.placeholder('now');
  const firstOpenDay = sql`(select ${day.id} from ${jobs} ${day}
    where ${day.postingId} = ${messages.jobId} and ${isOpen(day, now)} order by ${day.date} limit 1)`;
  const stillTheirs = sql`exists (select from ${jobs} ${day}
    where ${day.postingId} = ${jobs.postingId} and ${day.date} = any(${messages.dates})
      and ${day.acceptedBy} = ${messages.personId} and ${day.status} <> 'cancelled')`;
  const stillApplies = sql`case when ${isJobAlert}
    then ${takesAlertsBy(messages.channel)} and ${matches(now)}
    else ${takesNoticesBy(messages.channel)}
      and (${messages.kind} in ('cancelled', 'released') or ${stillTheirs}) end`;

  return db
    .select({
      messageId: messages.id,
      kind: messages.kind,
      channel: messages.channel,
      ...jobColumns,
      dates: sql<CalendarDate[]>`coalesce(${messages.dates},
        array(select ${day.date} ${fromOpenDays(now)} order by ${day.date}))::text[]`,
      distanceMiles: messages.distanceMiles,
      homeTimeZone: preferences.homeTimeZone,
      unsubscribeToken: preferences.unsubscribeToken,
      // Whichever of these the channel needs is there, or the message would not apply.
      email: sql<string>`${employees.email}`,
      phone: sql<string>`${employees.phoneE164}`,
      pushTokens: theirPushTokens,
    })
    .from(messages)
    .innerJoin(employees, eq(employees.id, messages.personId))
    .leftJoin(preferences, eq(preferences.personId, messages.personId))
    .innerJoin(
      jobs,
      eq(jobs.id, sql`case when ${isJobAlert} then ${firstOpenDay} else ${messages.jobId} end`),
    )
    .innerJoin(schools, atItsSchool)
    .where(
      and(
        sql`${messages.id} = any(${sql.placeholder('ids')})`,
        eq(employees.rosterStatus, 'active'),
        stillApplies,
      ),
    )
    .orderBy(messages.jobStartsAt, messages.distanceMiles)
    .prepare('outgoing_messages');
});

/** What to say and where to send it, as things stand now. Leaves out what no longer applies. */
export const readOutgoing = ({ db, clock }: Context, ids: number[]): Promise<Outgoing[]> =>
  outgoingStatement(db).execute({ ids, now: clock.now() });
