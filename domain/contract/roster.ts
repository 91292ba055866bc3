import { z } from 'zod';
import { byId, email, optionalShortText, queryFlag, searchQuery, shortText } from './fields';
import type { Routes } from './route';
import { employee, job, pageOf, roles, rosterStatuses } from './shapes';

const role = z.enum(roles, 'Choose substitute or dispatcher.');
const rosterStatus = z.enum(rosterStatuses, 'Choose active or inactive.');
const textOrNothing = optionalShortText.nullable().transform((text) => text || null);

export const employeeDetails = z.object({
  employeeId: shortText('Enter an employee ID.'),
  lastName: shortText('Enter a last name.'),
  firstName: textOrNothing.optional(),
  email: textOrNothing.pipe(email.nullable()).optional(),
});

export const DISPATCHER_NEEDS_EMAIL = 'A dispatcher needs an email address.';

export const newEmployee = employeeDetails
  .extend({ role: role.nullish().transform((chosen) => chosen ?? 'substitute') })
  .refine((entry) => entry.role === 'substitute' || entry.email, {
    path: ['email'],
    error: DISPATCHER_NEEDS_EMAIL,
  });
export type NewEmployee = z.output<typeof newEmployee>;

const employeeChange = employeeDetails.extend({ rosterStatus }).partial();
export type EmployeeChange = z.output<typeof employeeChange>;

/** The email to register with next. */
export const registrationReset = z.object({ email });

const rosterQuery = searchQuery.extend({
  role: role.optional(),
  rosterStatus: rosterStatus.optional(),
  registered: queryFlag.optional(),
});
export type RosterQuery = z.output<typeof rosterQuery>;

const rosterEntry = employee.extend({
  /** The address that dispatch put on the roster. `email` may be one that the person chose. */
  rosterEmail: z.string().nullable(),
  textsOn: z.boolean(),
});
export type RosterEntry = z.output<typeof rosterEntry>;

/** `registered` counts active people only. */
const rosterCounts = z.object({ active: z.number(), registered: z.number(), inactive: z.number() });
export type RosterCounts = z.output<typeof rosterCounts>;

const onePerson = { access: 'dispatcher', params: byId } as const;

export const rosterRoutes = {
  list: {
    method: 'GET',
    path: '/dispatch/roster',
    access: 'dispatcher',
    query: rosterQuery,
    answer: pageOf(employee),
  },
  counts: {
    method: 'GET',
    path: '/dispatch/roster/counts',
    access: 'dispatcher',
    answer: rosterCounts,
  },
  add: {
    method: 'POST',
    path: '/dispatch/roster',
    access: 'dispatcher',
    body: newEmployee,
    answer: employee,
  },
  get: { ...onePerson, method: 'GET', path: '/dispatch/roster/:id', answer: rosterEntry },
  change: {
    ...onePerson,
    method: 'PATCH',
    path: '/dispatch/roster/:id',
    body: employeeChange,
    answer: employee,
  },
  /** The assignments that deactivating this person would reopen. */
  reopenable: {
    ...onePerson,
    method: 'GET',
    path: '/dispatch/roster/:id/reopenable',
    answer: z.object({ jobs: z.array(job) }),
  },
  reset: {
    ...onePerson,
    method: 'POST',
    path: '/dispatch/roster/:id/reset',
    body: registrationReset.partial(),
    answer: employee,
  },
  stopTexts: { ...onePerson, method: 'POST', path: '/dispatch/roster/:id/stop-texts' },
} satisfies Routes;
