import { z } from 'zod';
import { fileBytes, queryFlag } from './fields';
import type { Routes } from './route';

/** What each kind of file can hold, and what the preview calls it. */
export const importFields = {
  roster: {
    employeeId: 'Employee ID',
    lastName: 'Last name',
    firstName: 'First name',
    fullName: 'Full name',
    email: 'Email',
    status: 'Status',
  },
  schools: {
    name: 'School name',
    houseNumber: 'Street number',
    address: 'Address',
    secondLine: 'Address line 2',
    city: 'City',
    state: 'State',
    zip: 'ZIP code',
    coordinates: 'Both coordinates',
    lat: 'Latitude',
    lng: 'Longitude',
  },
} as const;

export type ImportKind = keyof typeof importFields;

/** The column taken for each field, counted from 0. A field that is left out has none. */
export type Columns<Field extends string = string> = Partial<Record<Field, number>>;

export const writeColumns = (columns: Columns): string =>
  Object.entries(columns)
    .flatMap(([field, column]) => (column === undefined ? [] : `${field}:${column}`))
    .join(',');

const columnsError = 'List the columns like employeeId:0,lastName:2.';

const chosenColumns = z
  .string(columnsError)
  .regex(/^([a-z]+:\d{1,5}(,|$))*$/i, columnsError)
  .transform((list): Columns =>
    Object.fromEntries(
      Array.from(list.matchAll(/(\w+):(\d+)/g), ([, field, column]) => [field, Number(column)]),
    ),
  );

const importQuery = z.object({
  dryRun: queryFlag.default(false),
  /** Replaces the columns that the server would recognise. */
  columns: chosenColumns.optional(),
});
export type ImportQuery = z.output<typeof importQuery>;

/** `row` is the number that a spreadsheet shows. */
const rowProblem = z.object({ row: z.number(), message: z.string() });
export type RowProblem = z.output<typeof rowProblem>;

const importReport = z.object({
  added: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(rowProblem),
  /** What the dispatcher should know before confirming, such as how many will be deactivated. */
  warnings: z.array(z.string()),
  headings: z.array(z.object({ title: z.string(), example: z.string() })),
  columns: z.record(z.string(), z.number().optional()),
});
export type ImportReport = z.output<typeof importReport>;

const fileImport = {
  method: 'POST',
  access: 'dispatcher',
  query: importQuery,
  body: fileBytes,
  answer: importReport,
} as const;

export const importRoutes = {
  roster: { ...fileImport, path: '/dispatch/roster/import' },
  schools: { ...fileImport, path: '/dispatch/schools/import' },
} satisfies Routes;
