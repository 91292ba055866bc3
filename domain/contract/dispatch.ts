// What dispatch does to jobs.
import { z } from 'zod';
import { limits } from '../limits';
import { byId, date, id, longText, optionalLongText, shortText, wallTime } from './fields';
import type { Routes } from './route';
import { dispatchJob } from './shapes';

const tooManyDays = `A job can have at most ${limits.daysInPosting} days.`;

export const postingDates = z
  .array(date, 'Send a list of dates.')
  .min(1, 'Choose a date.')
  .max(limits.daysInPosting, tooManyDays);

const employeeId = shortText('Choose a substitute.');

const choice = z.boolean('Use true or false.').default(false);

export const newJob = z.object({
  id,
  schoolId: id,
  subject: shortText('Choose a subject.'),
  grade: shortText('Choose a grade.'),
  date,
  startTime: wallTime,
  endTime: wallTime,
  notes: optionalLongText.nullish(),
  assignTo: employeeId.nullish(),
  moreDates: z
    .array(date, 'Send a list of dates.')
    .max(limits.daysInPosting - 1, tooManyDays)
    .nullish(),
});
export type NewJob = z.output<typeof newJob>;

const jobEdit = z
  .object({
    notes: optionalLongText.nullable().transform((notes) => notes ?? ''),
    startTime: wallTime,
    endTime: wallTime,
  })
  .partial();
export type JobEdit = z.output<typeof jobEdit>;

/** A cancellation or a release. */
export const callOff = z.object({
  reason: optionalLongText.nullish(),
  /** The posting's later days too. */
  rest: choice,
});
export type CallOff = z.output<typeof callOff>;

const assignee = z.object({
  employeeId,
  /** The posting's other open days too. */
  allDays: choice,
});
export type Assignee = z.output<typeof assignee>;

export const snowDay = z.object({
  date,
  /** Left out, every school closes. */
  schoolIds: z.array(id, 'Send a list of ids.').min(1, 'Choose at least one school.').optional(),
  reason: longText('Say why, for the notice that substitutes get.'),
});
export type SnowDay = z.output<typeof snowDay>;

const onOneJob = { access: 'dispatcher', params: byId, answer: dispatchJob } as const;

export const dispatchRoutes = {
  post: {
    method: 'POST',
    path: '/dispatch/jobs',
    access: 'dispatcher',
    body: newJob,
    answer: dispatchJob,
  },
  edit: { ...onOneJob, method: 'PATCH', path: '/dispatch/jobs/:id', body: jobEdit },
  cancel: { ...onOneJob, method: 'POST', path: '/dispatch/jobs/:id/cancel', body: callOff },
  release: { ...onOneJob, method: 'POST', path: '/dispatch/jobs/:id/release', body: callOff },
  assign: { ...onOneJob, method: 'POST', path: '/dispatch/jobs/:id/assign', body: assignee },
  snowDay: {
    method: 'POST',
    path: '/dispatch/snow-days',
    access: 'dispatcher',
    body: snowDay,
    answer: z.object({ cancelled: z.number() }),
  },
} satisfies Routes;
