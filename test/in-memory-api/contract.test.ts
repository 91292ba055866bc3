// One suite for the server and its stand-in, so that a screen test cannot pass on an invented answer.
import { randomUUID } from 'node:crypto';
import {
  assignment,
  dispatchJob,
  employee,
  offer,
  pageOf,
} from '@earlybell/domain/contract/shapes';
import { beforeEach, describe, expect, test } from 'vitest';
import { chicagoTime, HOME, TODAY, TOMORROW } from '../support/chicago';
import { serverPerFile } from '../support/server-per-file';
import { createInMemoryApi } from '.';

const server = serverPerFile();

const refusal = (status: number, error: string) => ({
  status,
  body: { error, message: expect.any(String) },
});

describe.each([
  ['the server', () => server],
  ['the in-memory API', () => createInMemoryApi(server.clock.now)],
])('%s', (_name, start) => {
  let api: ReturnType<typeof start>;
  beforeEach(() => void (api = start()));

  const listedIds = async (person: typeof api.anyone) =>
    pageOf(offer)
      .parse((await person.get('/jobs')).body)
      .items.map(({ id }) => id);

  test('lets only an active roster entry register, verify and sign in', async () => {
    const marta = await api.addDispatcher();
    const name = { employeeId: '1002', lastName: 'Muñoz' };
    const entry = employee.parse((await marta.post('/dispatch/roster', name)).body);
    expect(await marta.post('/dispatch/roster', name)).toMatchObject(refusal(409, 'exists'));

    const login = { email: 'ana@example.org', password: randomUUID() };
    const register = (lastName: string) =>
      api.anyone.post('/register', { ...name, ...login, lastName, phone: '(312) 555-0142' });
    expect(await register('Lee')).toMatchObject(refusal(403, 'not_active'));
    const { registrationId } = (await register('munoz')).body;
    expect(await api.anyone.post('/signin', login)).toMatchObject(
      refusal(401, 'wrong_credentials'),
    );

    await expect.poll(() => api.mails).toHaveLength(1);
    const code = /\d{6}/.exec(api.mails[0]!.text!)![0];
    const verify = (typed: string) => api.anyone.post('/verify', { registrationId, code: typed });
    const wrongCode = code.replace(/./, (digit) => String(9 - Number(digit)));
    expect(await verify(wrongCode)).toMatchObject(refusal(400, 'wrong_code'));
    const account = { ...entry, email: login.email, phoneE164: '+13125550142', registered: true };
    expect((await verify(code)).body).toEqual({ token: expect.any(String), employee: account });
    expect(await register('Muñoz')).toMatchObject(refusal(409, 'already_registered'));
    expect((await api.anyone.post('/signin', login)).body.employee).toEqual(account);

    await marta.patch(`/dispatch/roster/${entry.id}`, { rosterStatus: 'inactive' });
    expect(await api.anyone.post('/signin', login)).toMatchObject(refusal(403, 'not_active'));
  });

  test('checks the session, then the role, then the input', async () => {
    const ana = await api.addSubstitute();
    expect(await api.anyone.post('/punches', {})).toMatchObject(refusal(401, 'no_session'));
    expect(await ana.post('/dispatch/jobs', {})).toMatchObject(refusal(403, 'wrong_role'));
    expect(await ana.post('/punches', {})).toMatchObject(refusal(400, 'invalid'));
    expect(await ana.get(`/jobs/${randomUUID()}`)).toMatchObject(refusal(404, 'not_found'));
  });

  test('lists the posted jobs that match the preferences and the calendar, nearest first', async () => {
    const marta = await api.addDispatcher();
    const ana = await api.addSubstitute();
    async function post(milesAway: number, subject: string, date: string) {
      const { id: schoolId } = await api.addSchool({ milesAway });
      const lesson = { subject, grade: 'Grade 7', date, startTime: '08:00', endTime: '15:00' };
      const { body } = await marta.post('/dispatch/jobs', {
        id: randomUUID(),
        schoolId,
        ...lesson,
      });
      return dispatchJob.parse(body).id;
    }
    const farther = await post(6, 'Math', TODAY);
    const nearer = await post(2, 'Math', TOMORROW);
    await post(15, 'Math', TODAY);
    await post(1, 'Science', TODAY);

    const alerts = { alertPush: false, alertSms: false, alertEmail: false };
    const chosen = {
      subjects: ['Math'],
      maxDistanceMiles: 10,
      homeLat: HOME.lat,
      homeLng: HOME.lng,
      ...alerts,
    };
    await ana.put('/preferences', chosen);
    expect((await ana.get('/preferences')).body).toMatchObject(chosen);
    expect(await listedIds(ana)).toEqual([nearer, farther]);

    await ana.put(`/unavailable/${TOMORROW}`);
    expect((await ana.get(`/unavailable?from=${TODAY}&to=${TOMORROW}`)).body.items).toEqual([
      TOMORROW,
    ]);
    expect(await listedIds(ana)).toEqual([farther]);
    expect(await ana.post(`/jobs/${nearer}/accept`)).toMatchObject(
      refusal(409, `unavailable:${TOMORROW}`),
    );
    await ana.delete(`/unavailable/${TOMORROW}`);
    expect(await listedIds(ana)).toEqual([nearer, farther]);
    expect(await ana.put('/unavailable/2027-03-07')).toMatchObject(refusal(409, 'past_date'));
  });

  test('gives a job to the first who accepts it, and nobody two at once', async () => {
    const [ana, ben] = [await api.addSubstitute(), await api.addSubstitute()];
    const [job, other] = [await api.addJob(), await api.addJob()];
    const accept = `/jobs/${job.id}/accept`;
    expect((await ana.post(accept)).body).toMatchObject({ status: 'filled', standing: 'yours' });
    expect((await ana.post(accept)).status).toBe(200);
    expect(await ben.post(accept)).toMatchObject(refusal(409, 'filled'));
    expect(await ana.post(`/jobs/${other.id}/accept`)).toMatchObject(
      refusal(409, `overlap:${TODAY}`),
    );
    expect(await ana.put(`/unavailable/${TODAY}`)).toMatchObject(refusal(409, 'assigned'));
    expect(await ben.get(`/assignments/${job.id}`)).toMatchObject(refusal(404, 'not_found'));
  });

  test('counts each punch once, and approves only the minutes that dispatch saw', async () => {
    const marta = await api.addDispatcher();
    const ana = await api.addSubstitute();
    const { id: jobId } = await api.addAssignment(ana);
    const punch = (type: string, time: string, id = randomUUID()) =>
      ana.post('/punches', { id, jobId, type, at: chicagoTime(time), lat: null, lng: null });
    const approve = (minutesWorked: number) =>
      marta.post(`/dispatch/timesheets/${jobId}/approve`, { minutesWorked });
    expect((await ana.get('/assignments?when=upcoming')).body.items).toHaveLength(1);
    server.clock.set(chicagoTime('15:05'));

    expect(await punch('out', '08:00')).toMatchObject(refusal(409, 'not_punched_in'));
    expect(await punch('in', '07:29')).toMatchObject(refusal(409, 'outside_window'));
    const id = randomUUID();
    await punch('in', '08:00', id);
    expect((await punch('in', '08:00', id)).body.punches).toHaveLength(1);
    expect(await approve(0)).toMatchObject(refusal(409, 'open_pair'));
    await punch('out', '15:00');

    const { items } = pageOf(assignment).parse((await ana.get('/assignments?when=past')).body);
    const worked = { job: { id: jobId, status: 'completed' }, timesheet: { minutesWorked: 420 } };
    expect(items).toMatchObject([worked]);
    expect((await marta.get('/dispatch/timesheets?status=pending')).body.items).toMatchObject([
      worked,
    ]);
    expect(await approve(400)).toMatchObject(refusal(409, 'changed'));
    expect((await approve(420)).body.timesheet.status).toBe('approved');
  });

  test('ends the session of someone who asks for deletion, and tells dispatch', async () => {
    const marta = await api.addDispatcher();
    const ana = await api.addSubstitute();
    await ana.post('/deletion-requests');
    expect((await ana.get('/me')).status).toBe(401);
    expect((await marta.get('/dispatch/deletion-requests')).body.items).toMatchObject([
      { employee: { id: ana.id }, status: 'open' },
    ]);
  });
});
