import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../dev/server/databases';
import { createTestDatabase } from '../test/support/template-database';

test('add-dispatcher sets up an empty database, and says what is wrong with a second or partial try', async () => {
  const DATABASE_URL = await createTestDatabase('');
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const run = (options: string) =>
    promisify(execFile)(
      process.execPath,
      `--import tsx server/add-dispatcher.ts ${options}`.split(' '),
      {
        env: { ...process.env, DATABASE_URL },
      },
    );
  const reyes = '--employee-id D1 --last-name Reyes';
  const withEmail = `${reyes} --email reyes@example.org`;

  expect((await run(withEmail)).stdout).toContain('Reyes is on the roster as a dispatcher');
  await Promise.all([
    expect(run(withEmail)).rejects.toThrow('That employee ID is already on the roster.'),
    expect(run(reyes)).rejects.toThrow('A dispatcher needs an email address.'),
  ]);
});
