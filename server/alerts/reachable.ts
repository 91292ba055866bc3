// How and when a person can be reached, for queries that join `employees` and `preferences`.
import type { Instant } from '@earlybell/domain/instant';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { employees, preferences, pushTokens, sessions } from '../db/schema';

const theirTokens = sql`(select ${pushTokens.token}
  from ${pushTokens} join ${sessions} on ${sessions.tokenHash} = ${pushTokens.sessionHash}
  where ${sessions.personId} = ${employees.id})`;

export const theirPushTokens = sql<string[]>`array${theirTokens}`;

export const takesNoticesBy = (channel: SQLWrapper): SQL => sql`(case ${channel}
  when 'email' then ${employees.email} is not null
  when 'sms' then ${preferences.alertSms} and ${employees.phoneE164} is not null
  else ${preferences.alertPush} and exists ${theirTokens} end)`;

export const takesAlertsBy = (channel: SQLWrapper): SQL =>
  sql`(${takesNoticesBy(channel)} and (${channel} <> 'email' or ${preferences.alertEmail}))`;

/** `now`, or the end of the quiet hours that it falls in. Email is never held. */
export function afterQuietHours(channel: SQLWrapper, now: Instant): SQL {
  const { quietFrom: from, quietUntil: until, homeTimeZone } = preferences;
  const atHome = sql`(${now}::timestamptz at time zone ${homeTimeZone})`;
  const time = sql`${atHome}::time`;
  const endOn = (date: SQL): SQL => sql`(${date} + ${until}) at time zone ${homeTimeZone}`;
  return sql`case
    when ${channel} = 'email' or ${from} is null then ${now}::timestamptz
    when ${time} < ${until} and (${time} >= ${from} or ${from} > ${until})
      then ${endOn(sql`${atHome}::date`)}
    when ${time} >= ${from} and ${from} > ${until} then ${endOn(sql`${atHome}::date + 1`)}
    else ${now}::timestamptz end`;
}
