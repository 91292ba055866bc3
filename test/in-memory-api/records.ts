import type { DeletionRequest } from '@earlybell/domain/contract/deletion';
import type { Preferences } from '@earlybell/domain/contract/preferences';
import type { Assignment, Employee, Job, School } from '@earlybell/domain/contract/shapes';
import { milesBetween } from '@earlybell/domain/distance';
import type { Instant } from '@earlybell/domain/instant';
import { notFound } from '@earlybell/domain/refusal';

export interface Person extends Employee {
  password: string | null;
  preferences: Preferences;
  unavailableDates: Set<string>;
}

/** A job of one day, with whoever holds it and their hours. */
export interface JobRecord extends Job, Omit<Assignment, 'job'> {
  holderId: string | null;
  openedAt: Instant;
  acceptedAt: Instant | null;
}

export interface Records {
  now(): Instant;
  people: Person[];
  schools: School[];
  jobs: JobRecord[];
  sessions: Map<string, Person>;
  mails: { to: string; text: string }[];
  deletionRequests: DeletionRequest[];
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: string | null,
  thing: string,
) {
  const item = items.find((each) => each.id === id);
  if (!item) throw notFound(thing);
  return item;
}

export function startSession({ sessions }: Records, employee: Person) {
  const token = crypto.randomUUID();
  sessions.set(token, employee);
  return { token, employee };
}

export const milesTo = (job: Job, { preferences: { homeLat, homeLng } }: Person) =>
  homeLat === null || homeLng === null
    ? null
    : milesBetween({ lat: homeLat, lng: homeLng }, job.school);

export const heldBy = ({ jobs }: Records, person: Person) =>
  jobs
    .filter((job) => job.holderId === person.id)
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));

export const bookedFor = (records: Records, person: Person) =>
  heldBy(records, person).filter((job) => job.status !== 'cancelled');
