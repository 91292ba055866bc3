import { z } from 'zod';
import { byId, pageQuery } from './fields';
import type { Routes } from './route';
import { channels, employee, noticeKinds, pageOf } from './shapes';

/** What a push says, and the screen that a tap on it opens, such as `/jobs/<id>`. */
export interface PushContent {
  title: string;
  body: string;
  path: string;
}

const channel = z.enum(channels);

const loggedAlert = z.object({
  id: z.number(),
  /** The roster's ID. */
  employeeId: z.string(),
  channel,
  status: z.enum(['sent', 'failed']),
  at: z.string(),
});
export type LoggedAlert = z.output<typeof loggedAlert>;

const outcome = z.enum(['sent', 'waiting', 'failed']);
export type Outcome = z.output<typeof outcome>;

const notice = z.object({
  id: z.number(),
  kind: z.enum(noticeKinds),
  person: employee.pick({ firstName: true, lastName: true }),
  channel,
  outcome,
  at: z.string(),
});

const alertSummary = z.object({
  peopleAlerted: z.number(),
  /** Only the channels on which the job has alerts. */
  channels: z.array(
    z.object({ channel, sent: z.number(), waiting: z.number(), failed: z.number() }),
  ),
  notices: z.array(notice),
  /** The school's, for showing the notices' times. */
  timeZone: z.string(),
});
export type AlertSummary = z.output<typeof alertSummary>;

const tokenError = 'Send the token as up to 1,000 ASCII characters, with no spaces.';
const pushToken = z.object({ token: z.string(tokenError).regex(/^[!-~]{1,1000}$/, tokenError) });

export const alertRoutes = {
  log: {
    method: 'GET',
    path: '/dispatch/jobs/:id/alerts',
    access: 'dispatcher',
    params: byId,
    query: pageQuery,
    answer: pageOf(loggedAlert),
  },
  summary: {
    method: 'GET',
    path: '/dispatch/jobs/:id/alert-summary',
    access: 'dispatcher',
    params: byId,
    answer: alertSummary,
  },
  savePushToken: { method: 'PUT', path: '/push-token', access: 'signedIn', body: pushToken },
  dropPushToken: { method: 'DELETE', path: '/push-token', access: 'signedIn' },
} satisfies Routes;
