import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverPerFile } from '../../test/support/server-per-file';
import { atItsSchool, jobColumns } from '../jobs/job-rows';
import { asJson } from './json';
import { jobs, schools } from './schema';

const server = serverPerFile();

test('a row written as JSON is the row that a select gives, in any time zone', async () => {
  const awkward = 'O’Brien "East" \\ \n\t\u0001 </script> 🔔 \',"id":';
  await server.addJob({
    school: await server.addSchool({ name: awkward, lng: -0.000_000_12 }),
    notes: awkward,
    openedAt: '2027-03-01T00:00:00.120Z',
  });
  const fields = { ...jobColumns, openedAt: jobs.openedAt };

  const [selected] = await server.db.transaction(async (tx) => {
    await tx.execute(sql`set local time zone 'Asia/Kathmandu'`);
    return tx
      .select({ ...fields, json: asJson(fields) })
      .from(jobs)
      .innerJoin(schools, atItsSchool);
  });

  const { json, ...row } = selected!;
  expect(JSON.parse(json.text)).toEqual(row);
});
