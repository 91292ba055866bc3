import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverPerFile } from '../../test/support/server-per-file';
import { jobs } from './schema';

const server = serverPerFile();

const breaks = (constraint: string) => ({ cause: { constraint } });

test('the database itself refuses a double booking, and allows back-to-back jobs', async () => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { endTime: '12:00' });
  const filled = { status: 'filled', acceptedBy: ana.id, acceptedAt: server.clock.now() } as const;

  await expect(server.addJob({ startTime: '11:59', ...filled })).rejects.toMatchObject(
    breaks('jobs_no_double_booking'),
  );
  await expect(server.addJob({ startTime: '12:00', ...filled })).resolves.toMatchObject(filled);
});

test('a job cannot be filled by nobody', async () => {
  const job = await server.addJob();
  await expect(
    server.db.update(jobs).set({ status: 'filled' }).where(eq(jobs.id, job.id)),
  ).rejects.toMatchObject(breaks('jobs_status_fits_substitute'));
});

test('employee IDs are unique whatever their letter case', async () => {
  await server.addRosterEntry({ employeeId: 'ab12' });
  await expect(server.addRosterEntry({ employeeId: 'AB12' })).rejects.toMatchObject(
    breaks('employees_employee_id'),
  );
});
