import { z } from 'zod';
import type { Routes } from './route';
import { channels } from './shapes';

const config = z.object({
  dispatch: z.object({ phone: z.string(), email: z.string() }),
  subjects: z.array(z.string()),
  grades: z.array(z.string()),
  /** Which channels the employer has set up. */
  channels: z.record(z.enum(channels), z.boolean()),
});
export type Config = z.output<typeof config>;

export const serviceRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'anyone',
    answer: z.object({ status: z.literal('ok') }),
  },
  config: { method: 'GET', path: '/config', access: 'anyone', answer: config },
} satisfies Routes;
