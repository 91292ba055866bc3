// The same names and defaults as the test server's factories, so that one suite can drive both.
import type { Preferences } from '@earlybell/domain/contract/preferences';
import type { Employee, Job, School } from '@earlybell/domain/contract/shapes';
import { spanOf } from '@earlybell/domain/school-time';
import { apiClient } from '../support/api-client';
import { HOME, northOfHome, TODAY, ZONE } from '../support/chicago';
import { NO_HOURS } from '../support/work-day';
import { startSession, type JobRecord, type Person, type Records } from './records';

type AccountFields = Partial<Employee> & { preferences?: Partial<Preferences> };

const FIRST_PREFERENCES: Preferences = {
  subjects: [],
  maxDistanceMiles: 25,
  homeLat: null,
  homeLng: null,
  homeLabel: null,
  homeTimeZone: null,
  alertPush: true,
  alertSms: false,
  alertEmail: true,
  weekdaysOff: [],
  quietHours: null,
  hiddenSchools: [],
};

export function factories(records: Records, send: typeof fetch) {
  function addRosterEntry(fields: Partial<Person> = {}) {
    const person: Person = {
      id: crypto.randomUUID(),
      employeeId: `E${records.people.length + 1}`,
      firstName: null,
      lastName: 'Lee',
      email: null,
      phoneE164: null,
      role: 'substitute',
      rosterStatus: 'active',
      registered: false,
      password: null,
      preferences: { ...FIRST_PREFERENCES },
      unavailableDates: new Set(),
      ...fields,
    };
    records.people.push(person);
    return person;
  }

  /** Someone registered and signed in, who lives at `HOME`, with their own API client. */
  function addSubstitute({ preferences, ...fields }: AccountFields = {}) {
    const email = fields.email ?? `person${records.people.length + 1}@example.org`;
    const login = { email, password: crypto.randomUUID() };
    const home = { homeLat: HOME.lat, homeLng: HOME.lng, homeTimeZone: ZONE };
    const person = addRosterEntry({
      firstName: 'Ana',
      lastName: 'Muñoz',
      phoneE164: '+13125550142',
      registered: true,
      preferences: { ...FIRST_PREFERENCES, ...home, ...preferences },
      ...fields,
      ...login,
    });
    const { token } = startSession(records, person);
    return { ...person, ...login, token, ...apiClient('', token, send) };
  }

  const addDispatcher = (fields: AccountFields = {}) =>
    addSubstitute({ firstName: 'Marta', lastName: 'Reyes', role: 'dispatcher', ...fields });

  function addSchool({ milesAway = 2, ...fields }: Partial<School> & { milesAway?: number } = {}) {
    const school: School = {
      id: crypto.randomUUID(),
      name: 'Lakeview Middle School',
      address: '4200 N Larch Ave, Chicago, IL 60618',
      timeZone: ZONE,
      approximate: false,
      ...northOfHome(milesAway),
      ...fields,
    };
    records.schools.push(school);
    return school;
  }

  /** An open job: Math, today, 8:00 to 15:00. */
  function addJob({
    id = crypto.randomUUID(),
    school = addSchool(),
    ...fields
  }: Partial<JobRecord> = {}) {
    const schedule = { date: TODAY, startTime: '08:00', endTime: '15:00', ...fields };
    const job: JobRecord = {
      id,
      postingId: id,
      school,
      subject: 'Math',
      grade: 'Grade 7',
      notes: '',
      status: 'open',
      cancelReason: null,
      holderId: null,
      openedAt: records.now(),
      acceptedAt: null,
      ...NO_HOURS,
      ...schedule,
      ...spanOf(schedule, school.timeZone),
    };
    records.jobs.push(job);
    return job;
  }

  const addAssignment = (person: { id: string }, fields: Partial<Job> = {}) =>
    addJob({ status: 'filled', holderId: person.id, acceptedAt: records.now(), ...fields });

  return { addRosterEntry, addSubstitute, addDispatcher, addSchool, addJob, addAssignment };
}

export type Factories = ReturnType<typeof factories>;
