import { beforeEach, expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW } from '../../test/support/chicago';
import { csvRows, payrollDesk, type PayrollDesk } from '../../test/support/payroll-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';

const server = serverPerFile();
const punched = ['08:00', '15:00'];
const WEDNESDAY = '2027-03-10';
let desk: PayrollDesk;
let ana: TestAccount;

beforeEach(async () => {
  server.clock.set(chicagoTime('18:00', WEDNESDAY));
  ana = await server.addSubstitute({ employeeId: '00412' });
  desk = await payrollDesk(server);
});

async function addApproved(...[person, fields]: Parameters<typeof server.addAssignment>) {
  const job = await server.addAssignment(person, { punched, ...fields });
  await desk.approve(job);
  return job;
}

test('the export holds the approved hours of both ends of the period, and opens in Excel', async () => {
  await addApproved(ana, { date: '2027-03-07' });
  await addApproved(ana, { date: TOMORROW, punched: ['08:00', '15:01'] });
  await addApproved(ana);
  await addApproved(ana, { date: WEDNESDAY });
  await server.addAssignment(await server.addRosterEntry(), { punched });

  const path = `/dispatch/payroll.csv?from=${TODAY}&to=${TOMORROW}`;
  const { body, headers } = await desk.get(path);
  expect(headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  expect(body.split('\r\n')).toEqual([
    '\uFEFFEmployee ID,Last name,First name,Date,School,Minutes,Hours',
    '00412,Muñoz,Ana,2027-03-08,Lakeview Middle School,420,7.00',
    '00412,Muñoz,Ana,2027-03-09,Lakeview Middle School,421,7.02',
    '',
  ]);
  expect((await desk.get(`${path}&by=employee`)).body).toBe(
    '\uFEFFEmployee ID,Last name,First name,Minutes,Hours\r\n00412,Muñoz,Ana,841,14.02\r\n',
  );
});

test('a cell that looks like a formula stays text', async () => {
  const person = await server.addRosterEntry({
    employeeId: '-12',
    firstName: '@Kim',
    lastName: '=SUM(1,\n"2")',
  });
  await addApproved(person, { school: await server.addSchool({ name: '+Plus Academy' }) });
  expect(await desk.exported(TODAY, TODAY)).toMatchObject([
    {
      'Employee ID': "'-12",
      'First name': "'@Kim",
      'Last name': `'=SUM(1,\n"2")`,
      School: "'+Plus Academy",
    },
  ]);
});

test('an export needs a period that ends after it starts', async () => {
  const { body } = await desk.get(`/dispatch/payroll.csv?from=${TOMORROW}&to=${TODAY}`);
  expect(body.fields).toEqual({ to: 'The last day cannot be before the first.' });
});

test('closing pays what its preview said: approved hours up to the end date', async () => {
  await addApproved(ana);
  await server.addAssignment(ana, { date: TOMORROW, punched });
  await addApproved(ana, { date: WEDNESDAY });

  const totals = { timesheets: 1, adjustments: 0, people: 1, minutes: 420 };
  const preview = await desk.get(`/dispatch/pay-periods/preview?endDate=${TOMORROW}`);
  expect(preview.body).toEqual({ ...totals, pending: 1 });
  const { body: period } = await desk.close(TOMORROW);
  expect(period).toMatchObject({ ...totals, number: 1, endDate: TOMORROW });
  expect(csvRows(await desk.periodFile(period.id))).toMatchObject([
    { Date: TODAY, Minutes: '420', Type: 'Regular' },
  ]);
});

test('late approvals and corrections are adjustments in the next file, and the closed one stays as it was', async () => {
  const paid = await addApproved(ana);
  const late = await server.addAssignment(ana, { date: TOMORROW, punched });
  const { body: first } = await desk.close(TOMORROW);
  const firstFiles = () =>
    Promise.all(['assignment', 'employee'].map((by) => desk.periodFile(first.id, by)));
  const asClosed = await firstFiles();

  await desk.edit(paid, ['08:00-14:30']);
  await desk.approve(paid);
  await desk.approve(late);
  await addApproved(ana, { date: WEDNESDAY });
  await desk.patch(`/dispatch/roster/${ana.id}`, { lastName: 'Ortega' });
  const { body: second } = await desk.close(WEDNESDAY);

  expect(csvRows(await desk.periodFile(second.id))).toMatchObject([
    { Date: TODAY, Minutes: '-30', Hours: '-0.5', Type: 'Adjustment' },
    { Date: TOMORROW, Minutes: '420', Type: 'Adjustment' },
    { Date: WEDNESDAY, Minutes: '420', Type: 'Regular' },
  ]);
  expect(await desk.periodFile(second.id, 'employee')).toContain('00412,Ortega,Ana,810,13.50,390');
  expect(await firstFiles()).toEqual(asClosed);

  const page = (await desk.get('/dispatch/pay-periods?limit=1')).body;
  expect(page.items).toEqual([second]);
  expect((await desk.get(`/dispatch/pay-periods?cursor=${page.nextCursor}`)).body.items).toEqual([
    first,
  ]);
});

test('a correction is not paid until it is approved', async () => {
  const job = await addApproved(ana);
  await desk.close(TODAY);
  await desk.edit(job, []);
  expect((await desk.close(TOMORROW)).body.error).toBe('nothing_to_pay');
  await desk.approve(job);
  expect((await desk.close(TOMORROW)).body).toMatchObject({ minutes: -420, adjustments: 1 });
});

test('closing again with the same id closes nothing more', async () => {
  await addApproved(ana);
  const { body: period } = await desk.close(TOMORROW);
  const unpaid = await addApproved(ana, { date: TOMORROW });
  expect((await desk.close(TOMORROW, period.id)).body).toEqual(period);
  expect((await desk.read(unpaid)).minutesPaid).toBe(0);
});

test('several closes at once pay the hours once', async () => {
  await addApproved(ana);
  const answers = await Promise.all(Array.from({ length: 5 }, () => desk.close(TODAY)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  expect((await desk.get('/dispatch/pay-periods')).body.items).toMatchObject([{ minutes: 420 }]);
});

test('a period cannot end in the future, or before the last one did', async () => {
  await addApproved(ana);
  expect((await desk.close('2027-03-12')).body.fields).toHaveProperty('endDate');
  await desk.close(TOMORROW);
  expect((await desk.close(TODAY)).body.error).toBe('already_closed');
});
