import { z } from 'zod';
import { byId, byJobId, id, instant, latitude, longitude, longText, pageQuery } from './fields';
import type { Routes } from './route';
import { assignment, dispatchAssignment, pageOf, punchTypes } from './shapes';

const when = z.enum(['upcoming', 'past', 'all'], 'Use upcoming, past or all.');
/** The two that screens show. */
export type When = Exclude<z.output<typeof when>, 'all'>;

const assignmentsQuery = pageQuery.extend({ when: when.default('all') });
export type AssignmentsQuery = z.output<typeof assignmentsQuery>;

const newPunch = z
  .object({
    id,
    jobId: id,
    type: z.enum(punchTypes, 'Use in or out.'),
    at: instant,
    lat: latitude.nullable().default(null),
    lng: longitude.nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: 'Send both coordinates, or neither.',
  });
export type NewPunch = z.output<typeof newPunch>;

export const disputeBody = z.object({ note: longText('Say what is wrong with the hours.') });

const weekHours = z.object({
  monday: z.string(),
  approvedMinutes: z.number(),
  pendingMinutes: z.number(),
});
export type WeekHours = z.output<typeof weekHours>;

const weeklyHours = z.object({
  /** Each week in which the substitute worked, the latest first. */
  weeks: z.array(weekHours),
  /** Lets a phone with no connection tell which week is this one. */
  homeTimeZone: z.string().nullable(),
});
export type WeeklyHours = z.output<typeof weeklyHours>;

export const assignmentRoutes = {
  list: {
    method: 'GET',
    path: '/assignments',
    access: 'signedIn',
    query: assignmentsQuery,
    answer: pageOf(assignment),
  },
  weeks: { method: 'GET', path: '/assignments/weeks', access: 'substitute', answer: weeklyHours },
  detail: {
    method: 'GET',
    path: '/assignments/:jobId',
    access: 'signedIn',
    params: byJobId,
    answer: assignment,
  },
  punch: {
    method: 'POST',
    path: '/punches',
    access: 'substitute',
    body: newPunch,
    answer: assignment,
  },
  dismissCancellations: {
    method: 'POST',
    path: '/assignments/dismiss-cancellations',
    access: 'substitute',
    body: z.object({ jobIds: z.array(id, 'Send a list of job ids.') }),
  },
  dispute: {
    method: 'PUT',
    path: '/assignments/:jobId/dispute',
    access: 'substitute',
    params: byJobId,
    body: disputeBody,
    answer: assignment,
  },
  ofPerson: {
    method: 'GET',
    path: '/dispatch/roster/:id/assignments',
    access: 'dispatcher',
    params: byId,
    query: assignmentsQuery,
    answer: pageOf(dispatchAssignment),
  },
} satisfies Routes;
