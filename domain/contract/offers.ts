import { z } from 'zod';
import { standings } from '../accept';
import { byId, pageQuery, queryFlag } from './fields';
import type { Routes } from './route';
import { offer, pageOf } from './shapes';

/** A posting as it stands for the caller. `days` are the days that have that standing. */
export const offerDetail = offer.extend({
  standing: z.enum(standings),
  /** Those of `days` on which the caller is unavailable. */
  unavailableDates: z.array(z.string()),
});
export type OfferDetail = z.output<typeof offerDetail>;

/** Each count is of the jobs that one filter alone hides, so lifting it shows exactly that many. */
const missingJobs = z.object({
  hasHomeBase: z.boolean(),
  subjects: z.array(z.string()),
  maxDistanceMiles: z.number(),
  /** The next round distance that holds more jobs, or just the next one if none does. */
  widerMiles: z.number(),
  listed: z.number(),
  hiddenBy: z.object({
    distance: z.number(),
    subject: z.number(),
    school: z.number(),
    availability: z.number(),
  }),
});
export type MissingJobs = z.output<typeof missingJobs>;
export type Filter = keyof MissingJobs['hiddenBy'];

export const offerRoutes = {
  list: {
    method: 'GET',
    path: '/jobs',
    access: 'signedIn',
    /** `onUnavailableDates` lists instead the jobs that only the calendar hides. */
    query: pageQuery.extend({ onUnavailableDates: queryFlag.default(false) }),
    answer: pageOf(offer),
  },
  missing: { method: 'GET', path: '/jobs/missing', access: 'substitute', answer: missingJobs },
  missingFor: {
    method: 'GET',
    path: '/dispatch/roster/:id/missing-jobs',
    access: 'dispatcher',
    params: byId,
    answer: missingJobs,
  },
  detail: {
    method: 'GET',
    path: '/jobs/:id',
    access: 'signedIn',
    params: byId,
    answer: offerDetail,
  },
  accept: {
    method: 'POST',
    path: '/jobs/:id/accept',
    access: 'substitute',
    params: byId,
    answer: offerDetail,
  },
} satisfies Routes;
