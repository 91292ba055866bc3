import { withByteOrderMark } from '@earlybell/domain/byte-order-mark';
import Papa from 'papaparse';
import type { PayLine } from './pay-lines';

type Cell = string | number | null;
type Columns<Row> = Record<string, (row: Row) => Cell>;

type Person = Pick<PayLine, 'employeeId' | 'firstName' | 'lastName'>;

export interface PersonTotal extends Person {
  minutes: number;
  adjustmentMinutes: number;
}

// Papa Parse's own pattern lets through a formula that has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;

function decimalHours(minutes: number): Cell {
  const hours = (minutes / 60).toFixed(2);
  // As text, a negative amount would be taken for a formula and escaped.
  return minutes < 0 ? Number(hours) : hours;
}

const personColumns: Columns<Person> = {
  'Employee ID': (row) => row.employeeId,
  'Last name': (row) => row.lastName,
  'First name': (row) => row.firstName,
};

const timeColumns: Columns<{ minutes: number }> = {
  Minutes: (row) => row.minutes,
  Hours: (row) => decimalHours(row.minutes),
};

export interface Layout {
  assignment: Columns<PayLine>;
  employee: Columns<PersonTotal>;
}

export const exportLayout: Layout = {
  assignment: {
    ...personColumns,
    Date: (line) => line.date,
    School: (line) => line.schoolName,
    ...timeColumns,
  },
  employee: { ...personColumns, ...timeColumns },
};

export const payPeriodLayout: Layout = {
  assignment: {
    ...exportLayout.assignment,
    Type: (line) => (line.adjustment ? 'Adjustment' : 'Regular'),
  },
  employee: {
    ...exportLayout.employee,
    'Adjustments included (min)': (total) => total.adjustmentMinutes,
  },
};

const writeRows = (rows: Cell[][]): string =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

export async function* writeCsv<Row>(
  columns: Columns<Row>,
  batches: AsyncIterable<Row[]>,
): AsyncGenerator<string> {
  const cells = Object.values(columns);
  yield withByteOrderMark(writeRows([Object.keys(columns)]));
  for await (const rows of batches)
    yield writeRows(rows.map((row) => cells.map((cell) => cell(row))));
}
