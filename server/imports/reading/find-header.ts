import type { Columns } from '@earlybell/domain/contract/imports';
import { excerpt, squeeze, type ColumnKind, type FileFormat } from './file-format';
import type { Row, Table } from './open-tables';

const SAMPLE_ROWS = 200;
const MOST_TITLE_ROWS = 30;

export interface Header<Field extends string> {
  table: Table;
  row: Row;
  columns: Columns<Field>;
  /** The first rows under it. */
  sample: Row[];
}

/** A title counts whole, as in "Name (last)", and bare, as in "Email (optional)" or "ZIP [School] 2024". */
const spellingsOf = (title: string): string[] =>
  [title, title.replace(/\(.*\)|\[.*/g, '')].map(squeeze);

function findColumn(
  { titles, holds = Boolean }: ColumnKind,
  spellings: string[][],
  sample: Row[],
): number | undefined {
  const titled = titles.flatMap((title) =>
    spellings.flatMap((ways, column) => (ways.some((way) => title.test(way)) ? column : [])),
  );
  const cellsOf = (column: number): string[] => sample.flatMap((row) => row.cells[column] || []);
  const shareHeld = (column: number): number =>
    cellsOf(column).filter((cell) => holds(cell)).length / cellsOf(column).length;
  return (
    titled.find((column) => shareHeld(column) > 0.5) ??
    titled.find((column) => shareHeld(column) > 0) ??
    // One that is empty so far may be filled further down.
    titled.find((column) => cellsOf(column).length === 0)
  );
}

/** A header of two rows, as when "Name" spans "First" and "Last", has titles under its own gaps. */
const continues = (upper: Header<string>, lower: Header<string>): boolean =>
  [upper, lower].every(({ columns }) => Object.keys(columns).length > 1) &&
  Object.values(lower.columns).some((column = 0) => !upper.row.cells[column]);

function headersIn<Field extends string>(
  table: Table,
  kinds: Record<Field, ColumnKind>,
): Header<Field>[] {
  const rows = table.rows(SAMPLE_ROWS);
  function headerAt(row: Row): Header<Field> {
    const sample = rows.filter(({ number }) => number > row.number);
    const spellings = row.cells.map(excerpt).map(spellingsOf);
    const columns: Columns<Field> = {};
    for (const field in kinds) {
      const column = findColumn(kinds[field], spellings, sample);
      if (column !== undefined) columns[field] = column;
    }
    return { table, row, columns, sample };
  }

  const headers = rows.slice(0, MOST_TITLE_ROWS).map(headerAt);
  return headers.map((header, index) => {
    const below = headers[index + 1];
    if (!below || !continues(header, below)) return header;
    const length = Math.max(header.row.cells.length, below.row.cells.length);
    const cells = Array.from(
      { length },
      (_, column) => below.row.cells[column] || header.row.cells[column] || '',
    );
    return headerAt({ ...below.row, cells });
  });
}

/** The first row that titles every needed column. Failing that, the widest, for the dispatcher to sort out. */
export function findHeader<Field extends string>(
  tables: Table[],
  format: FileFormat<Field, unknown>,
): Header<Field> | undefined {
  const headers = tables.flatMap((table) => headersIn(table, format.columnKinds));
  const width = ({ row }: Header<Field>): number => row.cells.filter(Boolean).length;
  return (
    headers.find((header) => width(header) > 1 && !format.lacks(header.columns)) ??
    headers.sort((a, b) => width(b) - width(a))[0]
  );
}
