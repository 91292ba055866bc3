import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chicagoTime, TOMORROW } from '../test/support/chicago';
import { madePunch, workDay } from '../test/support/work-day';
import { punchTypes, type Assignment, type Punch } from './contract/shapes';
import { addMinutes } from './instant';
import { applyPunch, nextToPunch, punchOnOffer, punchRefusal } from './punches';

const verdict = (day: Assignment, type: Punch['type'], time: string, sentAt = time) =>
  punchRefusal(day, madePunch(type, time), chicagoTime(sentAt))?.code ?? 'taken';

test.each([
  ['07:29:59', 'outside_window'],
  ['07:30', 'taken'],
  ['15:00', 'taken'],
  ['15:00:01', 'outside_window'],
])('a punch-in at %s for a job from 8:00 to 15:00 is %s, whenever it arrives', (time, expected) => {
  expect(verdict(workDay(), 'in', time)).toBe(expected);
  expect(verdict(workDay(), 'in', time, '18:00')).toBe(expected);
});

test('a punch more than five minutes in the future is refused with a word about the clock', () => {
  expect(verdict(workDay(), 'in', '08:05', '08:00')).toBe('taken');
  expect(() => applyPunch(workDay(), madePunch('in', '08:05:01'), chicagoTime('08:00'))).toThrow(
    'phone’s clock',
  );
});

test('a lunch punch-out completes the job, and Punch In works again until the end', () => {
  const atLunch = workDay(['08:00', '11:30']);
  expect(atLunch.job.status).toBe('completed');
  expect(verdict(atLunch, 'in', '11:29', '12:00')).toBe('out_of_order');
  expect(verdict(atLunch, 'in', '12:00')).toBe('taken');
  expect(verdict(atLunch, 'in', '15:01')).toBe('outside_window');
});

test('Punch In is on offer on the job’s day until its end, and Punch Out while punched in', () => {
  const offer = (day: Assignment, time: string) => punchOnOffer(day, chicagoTime(time));
  expect(offer(workDay([], { date: TOMORROW }), '23:59')).toBeNull();
  expect(offer(workDay([], { date: TOMORROW, startTime: '00:15' }), '23:59')).toBe('in');
  expect(offer(workDay(), '00:00')).toBe('in');
  expect(offer(workDay(), '15:01')).toBeNull();
  expect(offer(workDay([], { status: 'cancelled' }), '08:00')).toBeNull();
  expect(offer(workDay(['08:00'], { status: 'cancelled' }), '23:00')).toBe('out');
});

test('with two jobs in a day, the next to punch is the first until it is punched out', () => {
  const afternoon = workDay([], { id: 'afternoon', startTime: '12:00' });
  const next = (punched: string[], time: string) =>
    nextToPunch(
      [workDay(punched, { id: 'morning', endTime: '12:00' }), afternoon],
      chicagoTime(time),
    )?.job.id;
  expect(next([], '06:00')).toBe('morning');
  expect(next(['08:00', '10:00'], '10:15')).toBe('morning');
  expect(next(['08:00'], '12:05')).toBe('morning');
  expect(next(['08:00', '11:50'], '11:55')).toBe('afternoon');
  expect(nextToPunch([workDay([], { status: 'cancelled' })], chicagoTime('08:00'))).toBeUndefined();
});

const EVENING = chicagoTime('22:00');

const taps = fc
  .array(fc.record({ type: fc.constantFrom(...punchTypes), minute: fc.nat(10 * 60) }), {
    maxLength: 20,
    size: 'max',
  })
  .map((list) =>
    list.map(({ type, minute }, index) => ({
      ...madePunch(type, '07:00'),
      id: String(index),
      at: addMinutes(chicagoTime('07:00'), minute),
    })),
  );

const send = (day: Assignment, punch: ReturnType<typeof madePunch>) =>
  punchRefusal(day, punch, EVENING) ? day : applyPunch(day, punch, EVENING);

test('whatever arrives, the punches taken alternate in order, and a repeat changes nothing', () => {
  fc.assert(
    fc.property(taps, (made) => {
      const day = made.reduce(send, workDay());
      const arrivals = day.punches.map(({ id }) => Number(id));
      expect(arrivals).toEqual([...arrivals].sort((a, b) => a - b));
      for (const [index, punch] of day.punches.entries()) {
        expect(punch.type).toBe(punchTypes[index % 2]);
        expect(applyPunch(day, { ...punch, jobId: day.job.id }, EVENING)).toBe(day);
      }
    }),
    { seed: 1 },
  );
});

test('punches made before dispatch’s edit never change its hours, and every punch-out is kept', () => {
  const day = workDay(['08:00', '15:00']);
  const edited = { ...day, timesheet: { ...day.timesheet, editedAt: chicagoTime('20:00') } };
  fc.assert(
    fc.property(taps, (made) => {
      const { punches, timesheet } = made.reduce(send, edited);
      expect(timesheet.minutesWorked).toBe(420);
      expect(punches.filter(({ type, counted }) => type === 'out' && !counted)).toHaveLength(
        made.filter(({ type }) => type === 'out').length,
      );
    }),
    { seed: 1 },
  );
});
