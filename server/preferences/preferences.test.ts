import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverPerFile } from '../../test/support/server-per-file';

const server = serverPerFile();

const inDenver = {
  subjects: ['Math'],
  maxDistanceMiles: 10,
  homeLat: 39.74,
  homeLng: -104.99,
  alertPush: false,
  alertSms: true,
  alertEmail: false,
};
const extras = {
  homeLabel: 'Denver, CO 80202',
  weekdaysOff: [5],
  quietHours: { from: '22:00', until: '05:30' },
};

test('saved preferences are read back, with the time zone of the home base', async () => {
  const ana = await server.addSubstitute();
  const { body } = await ana.put('/preferences', { ...inDenver, ...extras });
  expect(body).toEqual({
    ...inDenver,
    ...extras,
    homeTimeZone: 'America/Denver',
    hiddenSchools: [],
  });
  expect((await ana.get('/preferences')).body).toEqual(body);
  expect((await ana.put('/preferences', body)).body).toEqual(body);
});

test('what a save leaves out is kept, and null clears it', async () => {
  const [ana, school] = [await server.addSubstitute(), await server.addSchool()];
  const { body } = await ana.put('/preferences', {
    ...inDenver,
    ...extras,
    hiddenSchoolIds: [school.id],
  });
  expect(body.hiddenSchools).toMatchObject([{ name: school.name }]);
  expect((await ana.put('/preferences', inDenver)).body).toEqual(body);
  expect((await ana.patch('/preferences', {})).body).toEqual(body);
  expect((await ana.patch('/preferences', { quietHours: null })).body).toEqual({
    ...body,
    quietHours: null,
  });
});

test('a home base that moves or goes loses its old label and zone', async () => {
  const ana = await server.addSubstitute({ preferences: { homeLabel: 'Chicago, IL' } });
  expect((await ana.put('/preferences', inDenver)).body.homeLabel).toBeNull();
  const { body } = await ana.put('/preferences', {
    ...inDenver,
    ...extras,
    homeLat: null,
    homeLng: null,
  });
  expect(body).toMatchObject({ homeLat: null, homeLabel: null, homeTimeZone: null });
});

test.each([
  ['maxDistanceMiles', 0],
  ['maxDistanceMiles', 101],
  ['maxDistanceMiles', 2.5],
  ['homeLat', 91],
  ['homeLng', null],
  ['subjects', ['Math\0']],
  ['weekdaysOff', [0]],
  ['quietHours', { from: '22:00', until: '22:00' }],
  ['hiddenSchoolIds', [randomUUID()]],
])('a wrong %s is refused by name, and nothing is saved', async (field, value) => {
  const ana = await server.addSubstitute();
  const before = await ana.get('/preferences');
  const { status, body } = await ana.put('/preferences', { ...inDenver, [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect((await ana.get('/preferences')).body).toEqual(before.body);
});

test('texts cannot be turned on without a mobile number', async () => {
  const ana = await server.addSubstitute({ phoneE164: null });
  expect((await ana.put('/preferences', inDenver)).body.fields).toHaveProperty('alertSms');
});
