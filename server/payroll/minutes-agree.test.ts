import { randomUUID } from 'node:crypto';
import { addDays } from '@earlybell/domain/calendar-date';
import { minutesOf, pairsOf } from '@earlybell/domain/hours';
import { toInstant } from '@earlybell/domain/instant';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chicagoTime, TODAY } from '../../test/support/chicago';
import { csvRows, payrollDesk } from '../../test/support/payroll-desk';
import { serverPerFile } from '../../test/support/server-per-file';

const server = serverPerFile();
const seed = 20270308;
// The clocks go forward on the second of these.
const DATES = [addDays(TODAY, 5), addDays(TODAY, 6)] as const;
const [FIRST, LAST] = DATES;

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

const minutesIn = (rows: Record<string, string>[], person: { employeeId: string }) =>
  sum(
    rows
      .filter((row) => row['Employee ID'] === person.employeeId)
      .map((row) => Number(row.Minutes)),
  );

async function startAfresh() {
  await server.reset();
  server.clock.set(chicagoTime('09:00', addDays(LAST, 1)));
  return payrollDesk(server);
}

const workedDay = fc.record({
  pairMs: fc.array(fc.integer({ min: 1_000, max: 7_200_000 }), { minLength: 1, maxLength: 3 }),
  byDispatch: fc.boolean(),
});

test('the substitute’s screen, the timesheet and both exports always give the same minutes', async () => {
  const property = fc.asyncProperty(fc.tuple(workedDay, workedDay), async (days) => {
    const desk = await startAfresh();
    const ana = await server.addSubstitute();
    const expected = days.map(({ pairMs }) => Math.floor((sum(pairMs) + 30_000) / 60_000));

    for (const [index, { pairMs, byDispatch }] of days.entries()) {
      const job = await server.addAssignment(ana, { date: DATES[index], startTime: '01:00' });
      const pairs = pairMs.map((ms, nth) => {
        const start = Date.parse(job.startsAt) + nth * 7_200_000;
        return { in: toInstant(start), out: toInstant(start + ms) };
      });
      if (byDispatch)
        await desk.put(`/dispatch/timesheets/${job.id}/punches`, { pairs, reason: 'By phone' });
      // After an edit, the phone's own punches must add nothing.
      for (const [type, at] of pairs.flatMap(Object.entries)) {
        await ana.post('/punches', {
          id: randomUUID(),
          jobId: job.id,
          type,
          at,
          lat: null,
          lng: null,
        });
      }

      const own = (await ana.get(`/assignments/${job.id}`)).body;
      expect([
        minutesOf(pairsOf(own.punches)),
        own.timesheet.minutesWorked,
        (await desk.approve(job)).body.timesheet.minutesWorked,
        minutesIn(await desk.exported(job.date, job.date), ana),
      ]).toEqual(Array(4).fill(expected[index]));
    }
    expect(minutesIn(await desk.exported(FIRST, LAST, 'employee'), ana)).toBe(sum(expected));
  });
  await fc.assert(property, { seed, numRuns: 12 });
});

const anyOfFour = fc.nat(3);
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ approve: anyOfFour }) },
  {
    weight: 2,
    arbitrary: fc.record({
      edit: anyOfFour,
      pairs: fc.subarray(['07:45-11:07', '11:30-13:00', '13:00-16:59']),
    }),
  },
  { weight: 2, arbitrary: fc.record({ close: fc.constantFrom(...DATES) }) },
);
// The steps of one round are sent at once.
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
  minLength: 6,
  maxLength: 10,
});

test('after any approvals, edits and closes, each person’s files sum to their approved minutes', async () => {
  const property = fc.asyncProperty(rounds, async (script) => {
    const desk = await startAfresh();
    const people = [await server.addRosterEntry(), await server.addRosterEntry()];
    const days = await Promise.all(
      people.flatMap((person) =>
        DATES.map((date) => server.addAssignment(person, { date, punched: ['08:00', '15:00'] })),
      ),
    );
    for (const round of script) {
      await Promise.all(
        round.map((action) => {
          if ('close' in action) return desk.close(action.close);
          if ('edit' in action) return desk.edit(days[action.edit]!, action.pairs);
          return desk.approve(days[action.approve]!);
        }),
      );
    }
    const approved = await Promise.all(days.map(async (day) => (await desk.approve(day)).body));
    await desk.close(LAST);

    const periods: { id: string }[] = (await desk.get('/dispatch/pay-periods')).body.items;
    for (const by of ['assignment', 'employee']) {
      const files = await Promise.all(periods.map(({ id }) => desk.periodFile(id, by)));
      for (const person of people) {
        const own = approved.filter(({ job }) => job.acceptedBy.id === person.id);
        expect(minutesIn(files.flatMap(csvRows), person)).toBe(
          sum(own.map(({ timesheet }) => timesheet.minutesWorked)),
        );
      }
    }
    expect(server.errorLogs()).toEqual([]);
  });
  await fc.assert(property, { seed, numRuns: 12 });
});
