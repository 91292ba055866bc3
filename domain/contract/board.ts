// What dispatch reads about jobs.
import { z } from 'zod';
import { newJob, postingDates } from './dispatch';
import { byId, date, id, pageQuery, searchQuery } from './fields';
import type { Routes } from './route';
import { dispatchJob, employee, job, jobActions, jobStatuses, pageOf, school } from './shapes';

export const attentionKinds = ['not_arrived', 'starting_soon'] as const;
export type Attention = (typeof attentionKinds)[number];

const named = employee.pick({ firstName: true, lastName: true });

const boardJob = dispatchJob.extend({
  multiDay: z.boolean(),
  attention: z.enum(attentionKinds).nullable(),
  /** How many people an open job's alerts have reached. */
  alerted: z.number().nullable(),
  firstInAt: z.string().nullable(),
});
export type BoardJob = z.output<typeof boardJob>;

const historyEntry = z.object({
  sequence: z.number(),
  action: z.enum(jobActions),
  actor: named,
  /** The substitute who gained or lost the job. */
  person: named.nullable(),
  detail: z.string().nullable(),
  at: z.string(),
});
export type HistoryEntry = z.output<typeof historyEntry>;

const jobRecord = boardJob.extend({
  days: z.array(
    job.pick({ id: true, date: true, status: true, endsAt: true }).extend({
      holderId: z.string().nullable(),
      holder: named.nullable(),
    }),
  ),
  history: z.array(historyEntry),
  /** The fresh copy, if this job was released. */
  replacedById: z.string().nullable(),
});
export type JobRecord = z.output<typeof jobRecord>;

const boardQuery = searchQuery.extend({
  date: date.optional(),
  status: z.enum(jobStatuses, `Use one of ${jobStatuses.join(', ')}.`).optional(),
  attention: z.enum(attentionKinds, `Use one of ${attentionKinds.join(', ')}.`).optional(),
});
export type BoardQuery = z.output<typeof boardQuery>;

const daySummary = z.object({
  counts: z.record(z.enum(jobStatuses), z.number()),
  /** The percentage of the day's jobs, cancelled ones aside, that have a substitute. */
  fillRate: z.number().nullable(),
  /** For each kind, how many there are and the first few. */
  attention: z.record(
    z.enum(attentionKinds),
    z.object({ count: z.number(), first: z.array(boardJob) }),
  ),
});
export type DaySummary = z.output<typeof daySummary>;

const candidate = z.object({ person: employee, distanceMiles: z.number() });
export type Candidate = z.output<typeof candidate>;

const schoolDay = school
  .pick({ id: true, name: true, address: true })
  .extend({ jobCount: z.number() });
export type SchoolDay = z.output<typeof schoolDay>;

/** `sending` is how many of them have a notice that is still on its way. */
const unreached = pageOf(boardJob).extend({ sending: z.number() });
export type Unreached = z.output<typeof unreached>;

const commaDates = z
  .string('List the dates with commas between them.')
  .transform((dates) => dates.split(','))
  .pipe(postingDates);

const draft = newJob.pick({ schoolId: true, subject: true }).extend({ dates: commaDates });
export type Draft = z.output<typeof draft>;

const read = { method: 'GET', access: 'dispatcher' } as const;
const byDate = z.object({ date });

export const boardRoutes = {
  jobs: { ...read, path: '/dispatch/jobs', query: boardQuery, answer: pageOf(boardJob) },
  job: { ...read, path: '/dispatch/jobs/:id', params: byId, answer: jobRecord },
  candidates: {
    ...read,
    path: '/dispatch/jobs/:id/candidates',
    params: byId,
    query: pageQuery,
    answer: pageOf(candidate),
  },
  day: { ...read, path: '/dispatch/days/:date', params: byDate, answer: daySummary },
  /** The schools that still have open or filled jobs on the date. */
  daySchools: {
    ...read,
    path: '/dispatch/days/:date/schools',
    params: byDate,
    query: searchQuery,
    answer: pageOf(schoolDay),
  },
  /** The date's cancelled assignments of which no notice has reached the substitute. */
  unreached: {
    ...read,
    path: '/dispatch/days/:date/unreached',
    params: byDate,
    query: pageQuery,
    answer: unreached,
  },
  reach: {
    ...read,
    path: '/dispatch/reach',
    query: draft,
    answer: z.object({ count: z.number() }),
  },
  lastTimes: {
    ...read,
    path: '/dispatch/schools/:id/last-times',
    params: byId,
    answer: z.object({ times: job.pick({ startTime: true, endTime: true }).nullable() }),
  },
  /** Which of the dates an assignment would clear from the person's calendar. */
  unavailable: {
    ...read,
    path: '/dispatch/unavailable',
    query: z.object({ personId: id, dates: commaDates }),
    answer: z.object({ dates: z.array(z.string()) }),
  },
} satisfies Routes;
