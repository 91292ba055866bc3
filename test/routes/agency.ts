import { addDays } from '@earlybell/domain/calendar-date';
import { accountSteps } from '../support/account-steps';
import { chicagoTime, TODAY, TOMORROW } from '../support/chicago';
import type { TestServer } from '../support/test-server';

export const YESTERDAY = addDays(TODAY, -1);
export const FREE_DAY = addDays(TODAY, 3);

/** Something for every route to act on, at 8:00. The assignments are Ana's. */
export async function foundAgency(server: TestServer) {
  server.clock.set(chicagoTime('08:00'));
  const dispatcher = await server.addDispatcher();
  const ana = await server.addSubstitute();
  const school = await server.addSchool();
  return {
    server,
    ...accountSteps(server),
    dispatcher,
    ana,
    school,
    open: await server.addJob({ school, date: TOMORROW }),
    held: await server.addAssignment(ana, { school }),
    worked: await server.addAssignment(ana, {
      school,
      date: YESTERDAY,
      punched: ['08:00', '15:00'],
    }),
  };
}

export type Agency = Awaited<ReturnType<typeof foundAgency>>;
