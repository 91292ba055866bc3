import { describe, expect, test } from 'vitest';
import { chicagoTime, northOfHome, TODAY, TOMORROW } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';

const server = serverPerFile();
const desk = dispatchDesk(server);

const withIds = (...listed: { id: string }[]) => listed.map(({ id }) => ({ id }));

async function readInPagesOfOne(path: string) {
  const items = [];
  let cursor = '';
  do {
    const page = await desk.read(`${path}limit=1&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

describe('the board', () => {
  test('lists a day’s jobs by status and then by start, with counts and a fill rate', async () => {
    const cancelled = await server.addJob({ status: 'cancelled' });
    const punched = ['08:00', '09:00'];
    const completed = await server.addAssignment(await server.addSubstitute(), { punched });
    const filled = await server.addAssignment(await server.addSubstitute());
    const late = await server.addJob({ startTime: '11:00' });
    const early = await server.addJob({ startTime: '09:00', moreDates: [TOMORROW] });

    expect(await readInPagesOfOne(`/jobs?date=${TODAY}&`)).toMatchObject(
      withIds(early, late, filled, completed, cancelled),
    );
    expect((await desk.read('/jobs?status=filled')).items).toMatchObject(withIds(filled));
    expect(await desk.read(`/days/${TODAY}`)).toMatchObject({
      counts: { open: 2, filled: 1, completed: 1, cancelled: 1 },
      fillRate: 50,
    });
    expect((await desk.read('/days/2027-03-20')).fillRate).toBeNull();
  });

  test('finds a job by its school, its substitute or both', async () => {
    const school = await server.addSchool({ name: 'Cedar Hill' });
    const open = await server.addJob({ school });
    const taken = await server.addAssignment(await server.addSubstitute(), { school });
    await server.addJob();
    const found = async (search: string) => (await desk.read(`/jobs?search=${search}`)).items;
    expect(await found('CEDAR')).toMatchObject(withIds(open, taken));
    expect(await found('munoz')).toMatchObject(withIds(taken));
    expect(await found('ana hill')).toMatchObject(withIds(taken));
  });

  test('calls attention to an open job from an hour before its start until its end', async () => {
    await server.addJob();
    const countAt = async (time: string) => {
      server.clock.set(chicagoTime(time));
      return (await desk.read(`/days/${TODAY}`)).attention.starting_soon.count;
    };
    expect([await countAt('06:59'), await countAt('07:00'), await countAt('15:00')]).toEqual([
      0, 1, 0,
    ]);
  });

  test('calls attention to a substitute who has not punched in ten minutes after the start', async () => {
    const missing = await server.addAssignment(await server.addSubstitute());
    await server.addAssignment(await server.addSubstitute(), { punched: ['07:55'] });
    server.clock.set(chicagoTime('08:09'));
    expect((await desk.read('/jobs?attention=not_arrived')).items).toEqual([]);
    server.clock.set(chicagoTime('08:10'));
    expect((await desk.read(`/days/${TODAY}`)).attention.not_arrived).toMatchObject({
      count: 1,
      first: withIds(missing),
    });
  });
});

describe('who could work', () => {
  const living = (milesNorth: number) => ({
    preferences: { homeLat: northOfHome(milesNorth).lat },
  });

  test('“Free and nearby” is nearest first, without the busy, the away and the released', async () => {
    const school = desk.school();
    const farther = await server.addSubstitute(living(8.2345));
    const nearer = await server.addSubstitute(living(3));
    await server.addAssignment(nearer, { startTime: '15:00', endTime: '17:00' });
    await server.addSubstitute(living(60));
    await server.addSubstitute({ preferences: { weekdaysOff: [1] } });
    await server.addAssignment(await server.addSubstitute(), { startTime: '14:00' });
    const sickCall = await server.addAssignment(await server.addSubstitute(), { school });
    const { body: job } = await desk.act('release', sickCall);

    const candidates = await readInPagesOfOne(`/jobs/${job.id}/candidates?`);
    expect(candidates).toMatchObject([
      { person: { id: nearer.id }, distanceMiles: 1 },
      { person: { id: farther.id }, distanceMiles: 6.2 },
    ]);
    expect(JSON.stringify(candidates)).not.toMatch(/lat|lng/i);
  });

  test('the reach counts those who match the subject and are free on every date', async () => {
    await server.addSubstitute();
    await server.addSubstitute({ preferences: { weekdaysOff: [2] } });
    await server.addSubstitute({ preferences: { subjects: ['Art'] } });
    await server.addSubstitute({ rosterStatus: 'inactive' });
    const reach = `/reach?schoolId=${desk.school().id}&subject=Math&dates=${TODAY}`;
    expect(await desk.read(reach)).toEqual({ count: 2 });
    expect(await desk.read(`${reach},${TOMORROW}`)).toEqual({ count: 1 });
  });
});
