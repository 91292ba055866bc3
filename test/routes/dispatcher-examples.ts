import { randomUUID } from 'node:crypto';
import { chicagoTime, HOME, TODAY, TOMORROW } from '../support/chicago';
import { csv } from '../support/spreadsheets';
import { FREE_DAY, YESTERDAY, type Agency } from './agency';
import { bare, page, type Example, type Examples } from './example';

const about =
  (thing: 'ana' | 'school' | 'open' | 'held', rest: Example = {}) =>
  (agency: Agency) => ({ params: { id: agency[thing].id }, ...rest });

const searchPage = { ...page, search: 'a' };
const period = { from: YESTERDAY, to: TOMORROW };
const today = { date: TODAY };
const callOff = { body: { reason: 'The teacher is back.', rest: true } };
const timesAndNotes = { startTime: '08:30', endTime: '14:30', notes: 'Room 4' };
const person = { employeeId: '77', lastName: 'Kim', firstName: 'Jo', email: 'jo@example.org' };
const place = { name: 'Elm School', address: '1 Elm St, Evanston, IL 60201', ...HOME };
const fullDay = { minutesWorked: 420 };

const jobs: Examples = {
  'GET /dispatch/jobs': () => ({
    query: { ...searchPage, ...today, status: 'filled', attention: 'not_arrived' },
  }),
  'POST /dispatch/jobs': ({ ana, school }) => ({
    body: {
      id: randomUUID(),
      schoolId: school.id,
      subject: 'Math',
      grade: 'Grade 7',
      date: TOMORROW,
      moreDates: [FREE_DAY],
      assignTo: ana.employeeId,
      ...timesAndNotes,
    },
  }),
  'GET /dispatch/jobs/:id': about('held'),
  'PATCH /dispatch/jobs/:id': about('held', { body: timesAndNotes }),
  'POST /dispatch/jobs/:id/cancel': about('held', callOff),
  'POST /dispatch/jobs/:id/release': about('held', callOff),
  'POST /dispatch/jobs/:id/assign': ({ ana, open }) => ({
    params: { id: open.id },
    body: { employeeId: ana.employeeId, allDays: true },
  }),
  'GET /dispatch/jobs/:id/candidates': about('open', { query: page }),
  'GET /dispatch/jobs/:id/alerts': about('open', { query: page }),
  'GET /dispatch/jobs/:id/alert-summary': about('open'),
  'GET /dispatch/days/:date': () => ({ params: today }),
  'GET /dispatch/days/:date/schools': () => ({ params: today, query: searchPage }),
  'GET /dispatch/days/:date/unreached': () => ({ params: today, query: page }),
  'POST /dispatch/snow-days': ({ school }) => ({
    body: { ...today, schoolIds: [school.id], reason: 'Snow' },
  }),
  'GET /dispatch/reach': ({ school }) => ({
    query: { schoolId: school.id, subject: 'Math', dates: TOMORROW },
  }),
  'GET /dispatch/unavailable': ({ ana }) => ({ query: { personId: ana.id, dates: TOMORROW } }),
};

const roster: Examples = {
  'GET /dispatch/roster': () => ({
    query: { ...searchPage, role: 'substitute', rosterStatus: 'active', registered: true },
  }),
  'GET /dispatch/roster/counts': bare,
  'POST /dispatch/roster': () => ({ body: { ...person, role: 'dispatcher' } }),
  'POST /dispatch/roster/import': () => ({
    query: { dryRun: false, columns: 'employeeId:0,lastName:1' },
    body: csv('ID,Last name', '77,Kim'),
  }),
  'GET /dispatch/roster/:id': about('ana'),
  'PATCH /dispatch/roster/:id': about('ana', { body: { ...person, rosterStatus: 'inactive' } }),
  'GET /dispatch/roster/:id/assignments': about('ana', { query: { ...page, when: 'upcoming' } }),
  'GET /dispatch/roster/:id/missing-jobs': about('ana'),
  'GET /dispatch/roster/:id/reopenable': about('ana'),
  'POST /dispatch/roster/:id/reset': about('ana', { body: { email: person.email } }),
  'POST /dispatch/roster/:id/stop-texts': about('ana'),
  'GET /dispatch/deletion-requests': () => ({ query: { ...page, status: 'open' } }),
  'POST /dispatch/deletion-requests/:id/complete': async ({ server, dispatcher }) => {
    await (await server.addSubstitute()).post('/deletion-requests');
    const { body } = await dispatcher.get('/dispatch/deletion-requests');
    return { params: { id: body.items[0].id } };
  },
};

const schools: Examples = {
  'GET /dispatch/schools': () => ({ query: { ...searchPage, retired: false } }),
  'POST /dispatch/schools': () => ({ body: place }),
  'POST /dispatch/schools/import': () => ({
    query: { dryRun: false, columns: 'name:0,address:1' },
    body: csv('School,Address', `${place.name},"${place.address}"`),
  }),
  'PATCH /dispatch/schools/:id': about('school', { body: { ...place, retired: false } }),
  'GET /dispatch/schools/:id/last-times': about('school'),
};

async function closing({ dispatcher, worked }: Agency) {
  await dispatcher.post(`/dispatch/timesheets/${worked.id}/approve`, fullDay);
  return { id: randomUUID(), endDate: YESTERDAY };
}

const hours: Examples = {
  'GET /dispatch/timesheets': () => ({
    query: { ...searchPage, ...period, status: 'pending', flagged: false },
  }),
  'GET /dispatch/timesheets/counts': () => ({ query: { ...period, search: 'a' } }),
  'GET /dispatch/timesheets/ready': () => ({ query: { ...period, search: 'a' } }),
  'GET /dispatch/timesheets/pending-count': bare,
  'POST /dispatch/timesheets/approve': ({ worked }) => ({
    body: { approvals: [{ jobId: worked.id, ...fullDay }] },
  }),
  'GET /dispatch/timesheets/:jobId': ({ worked }) => ({ params: { jobId: worked.id } }),
  'POST /dispatch/timesheets/:jobId/approve': ({ worked }) => ({
    params: { jobId: worked.id },
    body: fullDay,
  }),
  'PUT /dispatch/timesheets/:jobId/punches': ({ worked }) => ({
    params: { jobId: worked.id },
    body: {
      pairs: [{ in: worked.startsAt, out: chicagoTime('16:00', YESTERDAY) }],
      reason: 'Confirmed with the school',
    },
  }),
  'GET /dispatch/payroll.csv': () => ({ query: { ...period, by: 'employee' } }),
  'GET /dispatch/pay-periods': () => ({ query: page }),
  'GET /dispatch/pay-periods/preview': () => ({ query: { endDate: YESTERDAY } }),
  'POST /dispatch/pay-periods': async (agency) => ({ body: await closing(agency) }),
  'GET /dispatch/pay-periods/:id/payroll.csv': async (agency) => {
    const { body } = await agency.dispatcher.post('/dispatch/pay-periods', await closing(agency));
    return { params: { id: body.id }, query: { by: 'assignment' } };
  },
};

export const forDispatchers: Examples = { ...jobs, ...roster, ...schools, ...hours };
