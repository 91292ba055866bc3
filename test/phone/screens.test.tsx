import { screen } from '@testing-library/react-native';
import { chicagoTime, HOME, TOMORROW } from '../support/chicago';
import { api, fillIn, openApp, tap } from './support/phone';

const expectOnScreen = async (words: string | RegExp) =>
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

async function expectTabsToShow(wordsByTab: Record<string, string | RegExp>) {
  for (const [tab, words] of Object.entries(wordsByTab)) {
    await tap(new RegExp(`^${tab}`), 'tab');
    await expectOnScreen(words);
    expect(screen.queryByText('Retry')).toBeNull();
  }
}

test('a new employee registers, sets a home base and sees the jobs near it', async () => {
  api.addRosterEntry({ employeeId: '1002', lastName: 'Lee' });
  api.addJob({ school: api.addSchool({ milesAway: 6 }) });
  await openApp('/');

  await tap('Register');
  await fillIn({
    'Employee ID': '1002',
    'Last name': 'Lee',
    Email: 'lee@example.org',
    'Mobile number': '312 555 0142',
    Password: crypto.randomUUID(),
  });
  await tap('Register');
  await expectOnScreen('Verify code');
  await fillIn({ Code: /\d{6}/.exec(api.mails[0]!.text)![0] });
  await tap('Verify');

  await tap('Use current location');
  await expectOnScreen('Set from your location');
  await tap('Save');
  await expectOnScreen('6.0 mi');
  expect(api.people[0]!.preferences).toMatchObject({ homeLat: HOME.lat, homeLng: HOME.lng });
});

test('a substitute accepts a job from the list, and it becomes their assignment', async () => {
  const ana = api.addSubstitute();
  const job = api.addJob();
  const app = await openApp('/', ana);

  await tap(/Lakeview Middle School/);
  await tap('Accept');
  await tap('Accept');
  await expectOnScreen('Assigned');
  expect(job).toMatchObject({ status: 'filled', holderId: ana.id });

  await tap('View assignment');
  expect(app.getPathname()).toBe(`/assignments/${job.id}`);
});

test('a job that is taken while the dialog is open says Already filled', async () => {
  const job = api.addJob();
  await openApp(`/jobs/${job.id}`, api.addSubstitute());
  await tap('Accept');
  await api.addSubstitute().post(`/jobs/${job.id}/accept`);
  await tap('Accept');
  await expectOnScreen('Already filled');
});

test('each of a substitute’s tabs shows its content', async () => {
  const ana = api.addSubstitute();
  api.addJob({ date: TOMORROW, school: api.addSchool({ name: 'Northside High School' }) });
  api.addAssignment(ana);
  await openApp('/', ana);

  await expectTabsToShow({
    Calendar: 'March 2027',
    Assignments: 'Lakeview Middle School',
    Contact: 'Call dispatch',
    Settings: 'Delete my data',
    Jobs: 'Northside High School',
  });
});

test('each of a dispatcher’s tabs shows its content', async () => {
  const ana = api.addSubstitute();
  const { id: jobId } = api.addAssignment(ana);
  jest.setSystemTime(Date.parse(chicagoTime('16:00')));
  for (const [type, time] of Object.entries({ in: '08:00', out: '15:00' })) {
    await ana.post('/punches', { id: crypto.randomUUID(), jobId, type, at: chicagoTime(time) });
  }
  await openApp('/', api.addDispatcher());

  await expectTabsToShow({
    'Post Job': 'Publish',
    Roster: /Muñoz/,
    Timesheets: /7 h 00 min/,
    More: 'Schools',
    Home: /Lakeview Middle School/,
  });
});
