import { expect, test } from 'vitest';
import { chicagoTime } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';

const server = serverPerFile();
const desk = dispatchDesk(server);

test('a job that a deactivation reopens says so in its history, and can be filled again', async () => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { startTime: '07:00', endTime: '08:00' });
  await server.addAssignment(ana, { endTime: '12:00', punched: ['08:00'] });
  const afternoon = await server.addAssignment(ana, { startTime: '12:00' });
  server.clock.set(chicagoTime('09:00'));

  const marta = await server.addDispatcher();
  await marta.patch(`/dispatch/roster/${ana.id}`, { rosterStatus: 'inactive' });
  expect((await desk.read('/jobs?status=open')).items).toMatchObject([{ id: afternoon.id }]);

  await desk.act('assign', afternoon, { employeeId: (await server.addRosterEntry()).employeeId });
  expect((await desk.read(`/jobs/${afternoon.id}`)).history).toMatchObject([
    { action: 'accepted' },
    { action: 'reopened', actor: { lastName: 'Reyes' }, person: { lastName: 'Muñoz' } },
    { action: 'assigned' },
  ]);
});
