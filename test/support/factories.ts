// Puts people, schools and jobs straight into the database, for tests that are about something else.
import { randomUUID } from 'node:crypto';
import { spanOf } from '@earlybell/domain/school-time';
import { hashSync } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { startSession } from '../../server/accounts/sessions';
import { recordPunch } from '../../server/assignments/record-punch';
import type { Context } from '../../server/context';
import { employees, jobs, preferences, schools } from '../../server/db/schema';
import { bookDays } from '../../server/jobs/book-days';
import { lockJobs } from '../../server/jobs/job-rows';
import { employeeColumns } from '../../server/roster/employee-rows';
import { schoolColumns } from '../../server/schools/school-rows';
import { apiClient } from './api-client';
import { chicagoTime, HOME, northOfHome, TODAY, ZONE } from './chicago';

type EntryFields = Partial<typeof employees.$inferInsert>;
type AccountFields = EntryFields & { preferences?: Partial<typeof preferences.$inferInsert> };
type SchoolFields = Partial<typeof schools.$inferInsert> & { milesAway?: number };
type JobFields = Partial<typeof jobs.$inferInsert> & {
  school?: { id: string; timeZone: string };
  moreDates?: string[];
};

const password = randomUUID();
const passwordHash = hashSync(password);

export function factories({ db, clock }: Pick<Context, 'db' | 'clock'>, serverUrl: string) {
  let serial = 0;

  async function addRosterEntry(fields: EntryFields = {}) {
    const [entry] = await db
      .insert(employees)
      .values({ employeeId: `E${++serial}`, lastName: 'Lee', createdAt: clock.now(), ...fields })
      .returning(employeeColumns);
    return entry!;
  }

  /** Someone registered and signed in, who lives at `HOME`, with their own API client. */
  async function addAccount({ preferences: chosen, ...fields }: AccountFields) {
    const email = fields.accountEmail ?? `person${++serial}@example.org`;
    const employee = await addRosterEntry({
      accountEmail: email,
      rosterEmail: fields.role === 'dispatcher' ? email : null,
      phoneE164: `+1312555${String(serial % 10_000).padStart(4, '0')}`,
      passwordHash,
      ...fields,
    });
    const home = { homeLat: HOME.lat, homeLng: HOME.lng, homeTimeZone: ZONE };
    await db.insert(preferences).values({ personId: employee.id, ...home, ...chosen });
    const token = await startSession(db, employee.id, clock.now());
    return { ...employee, email, password, token, ...apiClient(serverUrl, token) };
  }

  const addSubstitute = (fields: AccountFields = {}) =>
    addAccount({ firstName: 'Ana', lastName: 'Muñoz', ...fields });

  const addDispatcher = (fields: AccountFields = {}) =>
    addAccount({ firstName: 'Marta', lastName: 'Reyes', role: 'dispatcher', ...fields });

  async function addSchool({ milesAway = 2, ...fields }: SchoolFields = {}) {
    const [school] = await db
      .insert(schools)
      .values({
        name: 'Lakeview Middle School',
        address: `${4200 + ++serial} N Larch Ave, Chicago, IL 60618`,
        timeZone: ZONE,
        ...northOfHome(milesAway),
        ...fields,
      })
      .returning(schoolColumns);
    return school!;
  }

  async function someDispatcherId() {
    const [dispatcher] = await db.select().from(employees).where(eq(employees.role, 'dispatcher'));
    return (dispatcher ?? (await addDispatcher())).id;
  }

  /** An open job that sends no alerts: Math, today, 8:00 to 15:00. `days` includes `moreDates`. */
  async function addJob({
    school: given,
    date = TODAY,
    moreDates = [],
    ...fields
  }: JobFields = {}) {
    const school = given ?? (await addSchool());
    const posting = {
      postingId: randomUUID(),
      multiDay: moreDates.length > 0,
      schoolId: school.id,
      subject: 'Math',
      grade: 'Grade 7',
      startTime: '08:00',
      endTime: '15:00',
      createdBy: await someDispatcherId(),
      openedAt: clock.now(),
      ...fields,
    };
    const rows = [date, ...moreDates].map((day, index) => ({
      ...posting,
      ...spanOf({ ...posting, date: day }, school.timeZone),
      id: index === 0 ? posting.postingId : randomUUID(),
      date: day,
    }));
    const days = await db.insert(jobs).values(rows).returning();
    return { ...days[0]!, days };
  }

  /** A job that `person` has accepted. `punched` alternates in and out, as Chicago times. */
  async function addAssignment(
    person: { id: string },
    { punched = [], ...fields }: JobFields & { punched?: string[] } = {},
  ) {
    const job = await addJob(fields);
    await db.transaction(async (tx) => {
      const days = await lockJobs(tx, eq(jobs.postingId, job.id));
      await bookDays(tx, days, { personId: person.id, actorId: person.id, now: clock.now() });
    });
    for (const [index, time] of punched.entries()) {
      const at = chicagoTime(time, job.date);
      const type = index % 2 === 0 ? 'in' : 'out';
      const punch = { id: randomUUID(), jobId: job.id, type, at, lat: null, lng: null } as const;
      await recordPunch({ db, clock: { now: () => at } }, person.id, punch);
    }
    return job;
  }

  return { addRosterEntry, addSubstitute, addDispatcher, addSchool, addJob, addAssignment };
}
