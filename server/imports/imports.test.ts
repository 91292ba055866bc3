import { randomBytes } from 'node:crypto';
import { limits } from '@earlybell/domain/limits';
import { zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { TOMORROW } from '../../test/support/chicago';
import { serverPerFile } from '../../test/support/server-per-file';
import { csv } from '../../test/support/spreadsheets';
import type { TestAccount } from '../../test/support/test-server';
import { employees, jobs, schools } from '../db/schema';

const server = serverPerFile();

let dispatch: TestAccount;
beforeEach(async () => void (dispatch = await server.addDispatcher({ employeeId: 'D1' })));

const importRoster = (file: Uint8Array, query = '') =>
  dispatch.post(`/dispatch/roster/import${query}`, file);
const importSchools = (file: Uint8Array) => dispatch.post('/dispatch/schools/import', file);
const roster = () => server.db.select().from(employees).orderBy(employees.employeeId);
const longRoster = (length: number) =>
  csv('ID,Surname', Array.from({ length }, (_, id) => `${id},Lee`).join('\n'));

test('a dry run saves nothing, the import saves the good rows, and the same file again changes nothing', async () => {
  const file = csv(longRoster(1_200).toString(), '1200,');
  const report = {
    added: 1_200,
    updated: 0,
    unchanged: 0,
    problems: [{ row: 1_202, message: 'Enter a last name.' }],
  };

  expect((await importRoster(file, '?dryRun=true')).body).toMatchObject(report);
  expect(await roster()).toHaveLength(1);
  expect((await importRoster(file)).body).toMatchObject(report);
  const saved = await roster();
  expect(saved).toHaveLength(1_201);
  expect((await importRoster(file)).body).toMatchObject({ added: 0, updated: 0, unchanged: 1_200 });
  expect(await roster()).toEqual(saved);
});

test('a row updates the entry with its ID, and never a registered email, a role or what it leaves empty', async () => {
  const ana = await server.addSubstitute({ employeeId: 'A1' });
  await server.addRosterEntry({ employeeId: 'A2', firstName: 'Kim', rosterStatus: 'inactive' });
  await server.addRosterEntry({ employeeId: 'A3' });

  const { body } = await importRoster(
    csv(
      'ID,Last,First,Email,Role',
      'a1,Ortiz,,new@example.org,',
      'A2,Lee,,kim@example.org,',
      'A4,Shah,Priya,priya@example.org,dispatcher',
    ),
  );

  expect(body).toMatchObject({ added: 1, updated: 2, unchanged: 0, problems: [] });
  expect(await roster()).toMatchObject([
    { employeeId: 'A1', lastName: 'Ortiz', firstName: 'Ana', email: ana.email, rosterEmail: null },
    { employeeId: 'A2', firstName: 'Kim', email: 'kim@example.org', rosterStatus: 'inactive' },
    { employeeId: 'A3', rosterStatus: 'active' },
    { employeeId: 'A4', role: 'substitute' },
    { employeeId: 'D1' },
  ]);
});

test('an ID that has lost or gained its zeros does not add the same person again', async () => {
  for (const employeeId of ['001', '002', '003', '4'])
    await server.addRosterEntry({ employeeId, lastName: 'Lee' });

  const { body } = await importRoster(
    csv('ID,Last,Status', '1,LEE,', '2,Shah,Retired', '3,Lee,', '003,Lee,', '004,Lee,'),
  );

  expect(body.problems).toEqual([
    { row: 2, message: expect.stringContaining('as 001, not 1') },
    { row: 6, message: expect.stringContaining('as 4, not 004') },
  ]);
  expect((await roster()).slice(3)).toMatchObject([
    { employeeId: '2', rosterStatus: 'inactive', createdAt: server.clock.now() },
    { employeeId: '3', rosterStatus: 'active' },
    { employeeId: '4' },
    { employeeId: 'D1' },
  ]);
});

test('a status column reactivates and deactivates substitutes, but leaves dispatchers be', async () => {
  const ana = await server.addSubstitute({ employeeId: 'A1' });
  await server.addAssignment(ana);
  await server.addRosterEntry({ employeeId: 'A2', rosterStatus: 'inactive' });

  const { body } = await importRoster(
    csv('ID,Last,Status', 'A1,Muñoz,Resigned', 'A2,Lee,Active', 'D1,Reyes,Inactive'),
  );

  expect(body).toMatchObject({
    updated: 2,
    unchanged: 0,
    problems: [{ row: 4 }],
    warnings: [expect.stringContaining('deactivates 1 person'), 'This reactivates 1 person.'],
  });
  expect((await roster()).map((entry) => entry.rosterStatus)).toEqual([
    'inactive',
    'active',
    'active',
  ]);
  expect(await server.db.select().from(jobs)).toMatchObject([{ status: 'open' }]);
});

test('an erased email comes back only when its owner is hired again', async () => {
  await (await server.addSubstitute({ employeeId: 'A1' })).post('/deletion-requests');
  const [request] = (await dispatch.get('/dispatch/deletion-requests')).body.items;
  await dispatch.post(`/dispatch/deletion-requests/${request.id}/complete`);
  const emailAfter = async (status: string) => {
    await importRoster(csv('ID,Last,Email,Status', `A1,Lee,ana@example.org,${status}`));
    return (await roster())[0]?.email;
  };

  expect(await emailAfter('')).toBeNull();
  expect(await emailAfter('Active')).toBe('ana@example.org');
});

test('a file with unknown titles is refused until its columns are chosen', async () => {
  const file = csv('Kennung,Nachname', '007,Lee');
  expect(await importRoster(file)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('employee ID') },
  });
  expect((await importRoster(file, '?columns=employeeId:0,lastName:1')).body).toMatchObject({
    added: 1,
    headings: [
      { title: 'Kennung', example: '007' },
      { title: 'Nachname', example: 'Lee' },
    ],
  });
});

test('a school row moves the school with its name and address, but never makes it approximate', async () => {
  const otis = await server.addSchool({ name: 'Otis', address: '1 Elm St 60618' });
  const shaw = await server.addSchool({
    name: 'Shaw',
    address: '2 Elm St 02128',
    approximate: true,
  });
  const job = await server.addJob({ school: shaw });
  const file = csv(
    'Name,Address,Lat,Lng',
    'Adams,3 Elm St 60201,,',
    'Otis,1 Elm St 60618,,',
    'SHAW,2 ELM ST 02128,42.3888,-71.0041',
  );

  expect((await importSchools(file)).body).toMatchObject({
    added: 1,
    updated: 1,
    unchanged: 1,
    warnings: [expect.stringContaining('no coordinates for 1 school')],
  });
  expect(await server.db.select().from(schools).orderBy(schools.name)).toMatchObject([
    { name: 'Adams', approximate: true },
    otis,
    { id: shaw.id, lat: 42.3888, timeZone: 'America/New_York', approximate: false },
  ]);
  expect(await server.db.select().from(jobs)).toMatchObject([
    { startsAt: `${job.date}T13:00:00.000Z` },
  ]);
  expect((await importSchools(file)).body).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
});

test('an import that fails part of the way saves nothing', async () => {
  const school = await server.addSchool({ name: 'Shaw', address: '2 Elm St' });
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { date: TOMORROW, endTime: '11:00' });
  await server.addAssignment(ana, { school, date: TOMORROW, startTime: '11:00' });

  const file = csv(
    'Name,Address,Lat,Lng',
    'Adams,3 Elm St 60201,,',
    'Shaw,2 Elm St,42.3888,-71.0041',
  );
  expect(await importSchools(file)).toMatchObject({ status: 409 });
  expect(await server.db.$count(schools)).toBe(2);
});

/** A small archive whose directory says that it unpacks to a gigabyte. */
function hugeWorkbook() {
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(2 ** 20) }));
  const unpackedSizeAt = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(2 ** 30, unpackedSizeAt);
  return archive;
}

test.each([
  ['20 MB', () => Buffer.alloc(limits.fileBytes + 1, 'a')],
  ['100,000 rows', () => longRoster(limits.fileRows + 1)],
  ['too much to read', hugeWorkbook],
])('a file past a limit is refused with nothing saved: %s', async (limit, file) => {
  expect(await importRoster(file())).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining(limit) },
  });
  expect(await roster()).toHaveLength(1);
});
