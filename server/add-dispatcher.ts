// `npm run add-dispatcher`: how a new installation gets its first dispatcher.
import { parseArgs } from 'node:util';
import { newEmployee, type NewEmployee } from '@earlybell/domain/contract/roster';
import { formatName } from '@earlybell/domain/format';
import { config } from 'dotenv';
import { z } from 'zod';
import { systemClock } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { exitOnFailure } from './exit-on-failure';
import { createLogger } from './logger';
import { addEmployee } from './roster/save-employee';
import { readDatabaseUrl, SettingsError } from './settings';

const USAGE =
  'Usage: npm run add-dispatcher -- --employee-id D1 --last-name Reyes --email reyes@example.org [--first-name Marta]';

function readArguments(): NewEmployee {
  const text = { type: 'string' } as const;
  try {
    const { values } = parseArgs({
      options: { 'employee-id': text, 'last-name': text, 'first-name': text, email: text },
    });
    return newEmployee.parse({
      employeeId: values['employee-id'],
      lastName: values['last-name'],
      firstName: values['first-name'],
      email: values.email,
      role: 'dispatcher',
    });
  } catch (error) {
    if (!(error instanceof z.ZodError || error instanceof TypeError)) throw error;
    const causes = error instanceof z.ZodError ? error.issues : [error];
    throw new SettingsError([...causes.map(({ message }) => message), USAGE].join('\n'));
  }
}

async function main(): Promise<void> {
  config({ quiet: true });
  const entry = readArguments();
  const db = openDatabase(readDatabaseUrl(process.env), createLogger('error'));
  await migrateDatabase(db);
  const added = await addEmployee({ db, clock: systemClock }, entry);
  await db.$client.end();
  console.log(
    `${formatName(added)} is on the roster as a dispatcher, and can now register in the app with ID ${added.employeeId} and ${added.email}.`,
  );
}

main().catch(exitOnFailure);
