import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chicagoTime, northOfHome } from '../test/support/chicago';
import { madePunch, workDay } from '../test/support/work-day';
import type { Assignment } from './contract/shapes';
import { firstFlagOnset, flagsAt } from './flags';
import { addMinutes } from './instant';
import { applyPunch } from './punches';

const flags = (day: Assignment, time: string, disputed = false) =>
  flagsAt({ ...day, disputed }, chicagoTime(time));

test('an ordinary day has no flags, unless the substitute says that its hours are wrong', () => {
  const day = workDay(['07:55', '11:30', '12:00', '15:05']);
  expect(flags(day, '23:00')).toEqual([]);
  expect(flags(day, '23:00', true)).toEqual(['disputed']);
});

test.each([
  { flag: 'missing_punch_out', punched: ['08:00'] },
  { flag: 'no_punches', punched: [] },
])('$flag shows first, from four hours after the end', ({ flag, punched }) => {
  expect(flags(workDay(punched), '18:59:59')).not.toContain(flag);
  expect(flags(workDay(punched), '19:00')[0]).toBe(flag);
});

test('a punch-out more than four hours after the end is late, and no longer missing', () => {
  expect(flags(workDay(['12:00', '19:00']), '20:00')).toEqual([]);
  expect(flags(workDay(['12:00', '19:01']), '20:00')).toEqual(['late_punch_out']);
});

test('hours over an hour from the job’s length are off schedule, once it has ended', () => {
  expect(flags(workDay(['08:00', '14:00']), '15:00')).toEqual([]);
  expect(flags(workDay(['08:00', '13:59']), '14:59')).toEqual([]);
  expect(flags(workDay(['08:00', '13:59']), '15:00')).toEqual(['off_schedule']);
  expect(flags(workDay(['08:00', '16:01']), '16:01')).toEqual(['off_schedule']);
});

test('a punch that arrives over fifteen minutes after its time was sent late', () => {
  const sentAt = (time: string) =>
    applyPunch(workDay(), madePunch('in', '08:00'), chicagoTime(time));
  expect(flags(sentAt('08:15'), '09:00')).toEqual([]);
  expect(flags(sentAt('08:15:01'), '09:00')).toEqual(['sent_late']);
});

test('a punch over a mile away is off site, unless the school’s position is approximate', () => {
  const from = (miles: number, approximate = false) =>
    applyPunch(
      workDay([], { school: { ...workDay().job.school, approximate } }),
      { ...madePunch('in', '08:00'), ...northOfHome(miles) },
      chicagoTime('08:00'),
    );
  expect(flags(from(0.99), '09:00')).toEqual([]);
  expect(flags(from(1.01), '09:00')).toEqual(['off_site']);
  expect(flags(from(3, true), '09:00')).toEqual([]);
});

test('a cancelled job is flagged only if someone worked it anyway', () => {
  expect(flags(workDay([], { status: 'cancelled' }), '23:00')).toEqual([]);
  expect(flags(workDay(['08:00'], { status: 'cancelled' }), '08:00')).toEqual(['conflict']);
});

test('the stored onset tells, for any time, whether a flag shows', () => {
  const records = fc
    .tuple(
      fc.subarray(['07:45', '08:30', '12:00', '15:00']),
      fc.constantFrom('filled', 'cancelled'),
      fc.boolean(),
    )
    .map(([punched, status, disputed]) => ({ ...workDay(punched, { status }), disputed }));
  fc.assert(
    fc.property(records, fc.nat(24), (record, hour) => {
      const now = addMinutes(chicagoTime('00:00'), hour * 60);
      const onset = firstFlagOnset(record);
      expect(onset !== null && onset <= now).toBe(flagsAt(record, now).length > 0);
    }),
    { seed: 1, numRuns: 300 },
  );
});
