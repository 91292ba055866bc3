import { chicagoTime, northOfHome, TOMORROW } from '../support/chicago';
import { payrollDesk } from '../support/payroll-desk';
import { button, fillIn, openTab, tap, tapInDialog, text } from './support/actions';
import { expect, test } from './support/fixtures';

test('Acceptance check 8: Punch and hours', async ({ server, open, setTime }) => {
  const ana = await server.addSubstitute();
  const dispatch = await payrollDesk(server);
  const job = await server.addAssignment(ana);
  const { lat, lng } = northOfHome(2);
  const page = await open('/', ana, {
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng },
  });

  await tap(page, /Next assignment · Today/i);
  await expect(text(page, 'You can punch in from 7:30 AM.')).toBeVisible();
  await expect(button(page, 'Punch In')).toBeDisabled();

  for (const [time, label] of [
    ['08:00', 'Punch In'],
    ['15:00', 'Punch Out'],
  ] as const) {
    await setTime(chicagoTime(time));
    await button(page, label).dblclick();
    await expect(text(page, /^Sent$/)).toBeVisible();
  }

  await expect(page.getByText('At the school')).toHaveCount(2);
  await expect(text(page, '7 h 00 min')).toBeVisible();
  await expect(text(page, /^Pending$/)).toBeVisible();
  expect(await dispatch.read(job)).toMatchObject({
    punches: [{ type: 'in', lat, lng }, { type: 'out' }],
    timesheet: { minutesWorked: 420, status: 'pending' },
  });
});

test('a substitute checks the week’s hours, questions a day, and sees dispatch’s edit', async ({
  server,
  open,
  setTime,
}) => {
  const ana = await server.addSubstitute();
  const dispatch = await payrollDesk(server);
  await setTime(chicagoTime('16:00', TOMORROW));
  await dispatch.approve(await server.addAssignment(ana, { punched: ['08:00', '15:00'] }));
  const job = await server.addAssignment(ana, { date: TOMORROW, punched: ['08:05', '15:00'] });
  await server.addAssignment(ana, { date: '2027-03-05', punched: ['08:00', '14:30'] });
  const page = await open('/assignments', ana);

  await expect(text(page, '13 h 55 min worked')).toBeVisible();
  await expect(text(page, /7 h 00 min approved.*6 h 55 min pending/)).toBeVisible();
  await openTab(page, 'Past');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Mar 8 – Mar 14, 2027',
    'Mar 1 – Mar 7, 2027',
  ]);
  await expect(text(page, /6 h 30 min.*All pending$/)).toBeVisible();

  await tap(page, /6 h 55 min/);
  await tap(page, 'Hours wrong?');
  await fillIn(page, { 'What happened?': 'Forgot to punch in, arrived 7:50' });
  await tapInDialog(page, 'Send to dispatch');
  await expect(button(page, /Dispatch has your note Forgot to punch in/)).toBeVisible();
  expect((await dispatch.read(job)).timesheet.flags).toEqual(['disputed']);

  await dispatch.edit(job, ['07:50-15:00'], 'The office confirmed 7:50');
  await expect(text(page, 'The office confirmed 7:50')).toBeVisible();
  await expect(text(page, /^7 h 10 min$/)).toBeVisible();
  await expect(page.getByText('Not counted')).toHaveCount(2);
  await expect(button(page, 'Hours wrong?')).toBeVisible();
});

test('a cancellation shows on Jobs and Assignments until it is dismissed', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const dispatcher = await server.addDispatcher();
  const job = await server.addAssignment(ana);
  await dispatcher.post(`/dispatch/jobs/${job.id}/cancel`, { reason: 'Snow day' });
  const page = await open('/jobs', ana);
  const banner = text(page, /Don’t go to Lakeview Middle School on Monday, March 8.*Snow day/);

  await expect(banner).toBeVisible();
  await openTab(page, 'Assignments');
  await expect(button(page, /Lakeview.*Cancelled/i)).toBeVisible();
  await tap(page, 'Dismiss');
  await expect(banner).toBeHidden();

  await page.reload();
  await expect(button(page, /Lakeview.*Cancelled/i)).toBeVisible();
  await expect(banner).toBeHidden();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test(`a phone in ${timezoneId} shows the school’s dates and times`, async ({
    server,
    open,
    setTime,
  }) => {
    // It is still Saturday in Honolulu at the start of this test, and Monday in Auckland at its end.
    const sunday = '2027-03-14';
    const ana = await server.addSubstitute();
    await server.addAssignment(ana, { date: sunday });
    await server.addAssignment(ana, { punched: ['08:00', '15:00'] });
    await setTime(chicagoTime('01:00', sunday));
    const page = await open('/assignments', ana, { timezoneId });

    await tap(page, /Mar 14 .*Today · 8:00 AM – 3:00 PM CDT/i);
    await setTime(chicagoTime('07:55', sunday));
    await tap(page, 'Punch In');
    await expect(text(page, 'In · 7:55 AM CDT')).toBeVisible();
    await expect(text(page, /Today\W+8:00 AM – 3:00 PM CDT/)).toBeVisible();
    await tap(page, 'Back');
    await expect(text(page, '7 h 00 min worked')).toBeVisible();
  });
}
