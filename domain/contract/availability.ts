import { z } from 'zod';
import { date, pageQuery } from './fields';
import type { Routes } from './route';
import { pageOf } from './shapes';

const assignedDates = z.array(z.string());

/** `items` are the unavailable dates, whether marked or ruled out by their weekday. */
const availability = pageOf(z.string()).extend({ assignedDates });
export type Availability = z.output<typeof availability>;

const oneDate = {
  path: '/unavailable/:date',
  access: 'substitute',
  params: z.object({ date }),
} as const;

const severalDates = z.object({
  dates: z.array(date, 'List the dates.').min(1, 'Choose at least one date.'),
  unavailable: z.boolean('Use true or false.'),
});
export type AvailabilityChange = z.output<typeof severalDates>;

export const availabilityRoutes = {
  list: {
    method: 'GET',
    path: '/unavailable',
    access: 'signedIn',
    query: pageQuery
      .extend({ from: date.optional(), to: date.optional() })
      .refine(({ from, to }) => !from || !to || from <= to, {
        path: ['to'],
        error: 'End on or after the first date.',
      }),
    answer: availability,
  },
  mark: { ...oneDate, method: 'PUT' },
  free: { ...oneDate, method: 'DELETE' },
  /** Dates with assignments are left as they are, and named in the answer. */
  change: {
    method: 'PATCH',
    path: '/unavailable',
    access: 'substitute',
    body: severalDates,
    answer: z.object({ assignedDates }),
  },
} satisfies Routes;
