import { z } from 'zod';
import { byId, date, pageQuery } from './fields';
import type { Routes } from './route';
import { csvFile, pageOf } from './shapes';
import { periodQuery } from './timesheets';

/** What one row of a payroll file stands for. */
export const groupings = ['assignment', 'employee'] as const;
export type Grouping = (typeof groupings)[number];

const by = z.enum(groupings, 'Use assignment or employee.').default('assignment');

const payTotals = z.object({
  timesheets: z.number(),
  /** How many of the timesheets belong to a period that was closed before. */
  adjustments: z.number(),
  people: z.number(),
  minutes: z.number(),
});
export type PayTotals = z.output<typeof payTotals>;

const closePreview = payTotals.extend({ pending: z.number() });
export type ClosePreview = z.output<typeof closePreview>;

const payPeriod = payTotals.extend({
  id: z.string(),
  /** Counts up from 1 with no gaps, so that payroll can tell when a file is missing. */
  number: z.number(),
  endDate: z.string(),
  closedAt: z.string(),
});
export type PayPeriod = z.output<typeof payPeriod>;

const closing = byId.extend({ endDate: date });
export type Closing = z.output<typeof closing>;

export const payrollRoutes = {
  export: {
    method: 'GET',
    path: '/dispatch/payroll.csv',
    access: 'dispatcher',
    query: periodQuery.safeExtend({ by }),
    answer: csvFile,
  },
  periods: {
    method: 'GET',
    path: '/dispatch/pay-periods',
    access: 'dispatcher',
    query: pageQuery,
    answer: pageOf(payPeriod),
  },
  preview: {
    method: 'GET',
    path: '/dispatch/pay-periods/preview',
    access: 'dispatcher',
    query: closing.pick({ endDate: true }),
    answer: closePreview,
  },
  close: {
    method: 'POST',
    path: '/dispatch/pay-periods',
    access: 'dispatcher',
    body: closing,
    answer: payPeriod,
  },
  periodFile: {
    method: 'GET',
    path: '/dispatch/pay-periods/:id/payroll.csv',
    access: 'dispatcher',
    params: byId,
    query: z.object({ by }),
    answer: csvFile,
  },
} satisfies Routes;
