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

/** A title counts with its brackets, as in "Name (last)", and without, as in "Email (optional)". */
const spellingsOf = (title: string): string[] => [title, title.replace(/\(.*\)/, '')].map(squeeze);

function findColumn(
  { titles, holds = Boolean }: ColumnKind,
  spellings: string[][],
  sample: Row[],
): number | undefined {
  const titled = titles.flatMap((title) =>
    spellings.flatMap((ways, column) => (ways.some((way) => title.test(way)) ? column : [])),
  );
  const cellsOf = (column: number): string[] => sample.flatMap((row) => row.cells[column] || []);
  return (
    titled.find((column) => cellsOf(column).some((cell) => holds(cell))) ??
    // One that is empty so far may be filled further down.
    titled.find((column) => cellsOf(column).length === 0)
  );
}

function headersIn<Field extends string>(
  table: Table,
  kinds: Record<Field, ColumnKind>,
): Header<Field>[] {
  const rows = table.rows(SAMPLE_ROWS);
  return rows.slice(0, MOST_TITLE_ROWS).map((row, index) => {
    const sample = rows.slice(index + 1);
    const spellings = row.cells.map(excerpt).map(spellingsOf);
    const columns: Columns<Field> = {};
    for (const field in kinds) {
      const column = findColumn(kinds[field], spellings, sample);
      if (column !== undefined) columns[field] = column;
    }
    return { table, row, columns, sample };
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
