import { z } from 'zod';
import { byId, pageQuery } from './fields';
import type { Routes } from './route';
import { deletionStatuses, employee, pageOf } from './shapes';

const deletionRequest = z.object({
  id: z.string(),
  employee,
  requestedAt: z.string(),
  status: z.enum(deletionStatuses),
});
export type DeletionRequest = z.output<typeof deletionRequest>;

const deletionQuery = pageQuery.extend({
  status: z.enum(deletionStatuses, 'Use open or done.').optional(),
});
export type DeletionQuery = z.output<typeof deletionQuery>;

const deletionPage = pageOf(deletionRequest).extend({ openCount: z.number() });
export type DeletionPage = z.output<typeof deletionPage>;

export const deletionRoutes = {
  request: { method: 'POST', path: '/deletion-requests', access: 'signedIn' },
  list: {
    method: 'GET',
    path: '/dispatch/deletion-requests',
    access: 'dispatcher',
    query: deletionQuery,
    answer: deletionPage,
  },
  complete: {
    method: 'POST',
    path: '/dispatch/deletion-requests/:id/complete',
    access: 'dispatcher',
    params: byId,
    answer: deletionRequest,
  },
} satisfies Routes;
