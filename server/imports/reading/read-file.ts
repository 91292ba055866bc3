import type { Columns, ImportReport, RowProblem } from '@earlybell/domain/contract/imports';
import { formatCount } from '@earlybell/domain/format';
import { limits } from '@earlybell/domain/limits';
import { invalidField } from '@earlybell/domain/refusal';
import { tooLarge, unreadable } from '../refusals';
import { BadRow, excerpt, squeeze, type FileFormat } from './file-format';
import { findHeader, type Header } from './find-header';
import { openTables, type Row } from './open-tables';

export interface Numbered<Item> {
  row: number;
  item: Item;
}

interface SortedRows<Item> {
  good: Numbered<Item>[];
  problems: RowProblem[];
}

export interface FileContents<Item>
  extends SortedRows<Item>, Pick<ImportReport, 'headings' | 'columns' | 'warnings'> {
  /** Why no row can be read until the dispatcher chooses columns. */
  unclear?: string;
}

function checkChoice(chosen: Columns, fields: string[], header: Row): void {
  for (const [field, column = 0] of Object.entries(chosen)) {
    if (!fields.includes(field))
      throw invalidField('columns', `Choose among ${fields.join(', ')}.`);
    if (column >= header.cells.length)
      throw invalidField('columns', `The file has no column ${column}.`);
  }
}

/** The title of a column that was taken, if another has the same title and other contents. */
function contestedTitle({ row, columns, sample }: Header<string>): string | undefined {
  const titles = row.cells.map(squeeze);
  const taken = Object.values(columns).filter((column) => column !== undefined);
  return row.cells.find((_, rival) =>
    taken.some(
      (column) =>
        titles[rival] === titles[column] &&
        sample.some(({ cells }) => cells[rival] && cells[rival] !== cells[column]),
    ),
  );
}

function sortRows<Field extends string, Item>(
  format: FileFormat<Field, Item>,
  { table, row: header, columns }: Header<Field>,
  rows: Row[],
): SortedRows<Item> {
  const sorted: SortedRows<Item> = { good: [], problems: [] };
  const firstRowOf = new Map<string, number>();
  const cellIn =
    ({ cells }: Row) =>
    (field: Field) =>
      cells[columns[field] ?? -1]?.replace(/[^\S\n]+/g, ' ') ?? '';

  for (const row of rows) {
    // Printed reports repeat their header on each page.
    if (header.cells.every((title, column) => title === row.cells[column])) continue;
    try {
      if (!table.sheetName && row.cells.slice(header.cells.length).some(Boolean)) {
        throw new BadRow(
          'It has more cells than the header. Put quotes around a value that holds the separator.',
        );
      }
      const item = format.readRow(cellIn(row), cellIn(header));
      const key = format.identity.of(item);
      const first = firstRowOf.get(key);
      if (first) throw new BadRow(`It repeats the ${format.identity.name} of row ${first}.`);
      firstRowOf.set(key, row.number);
      sorted.good.push({ row: row.number, item });
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      sorted.problems.push({ row: row.number, message: error.message });
    }
  }
  return sorted;
}

export function readFile<Item>(
  format: FileFormat<string, Item>,
  file: Buffer,
  chosen?: Columns,
): FileContents<Item> {
  const tables = openTables(file);
  const header = findHeader(tables, format);
  if (!header) throw unreadable('That file is empty.');
  const {
    table,
    row: { number: headerRow, cells: titles },
    sample,
  } = header;

  const rows = table.rows().filter((row) => row.number > headerRow);
  if (rows.some((row) => row.number - headerRow > limits.fileRows)) {
    throw tooLarge(`A file can have ${formatCount(limits.fileRows, 'row')} at most. Split it up.`);
  }
  if (chosen) checkChoice(chosen, Object.keys(format.columnKinds), header.row);

  const columns = chosen ?? header.columns;
  const otherSheets = tables.some(
    (other) => other.sheetName !== table.sheetName && other.rows().length > 0,
  );
  const outline = {
    columns,
    headings: titles.map((title, column) => ({
      title: excerpt(title) || `Column ${column + 1}`,
      example: excerpt(sample.find(({ cells }) => cells[column])?.cells[column] ?? ''),
    })),
    warnings: otherSheets ? [`Only the sheet “${table.sheetName}” is read.`] : [],
  };

  const lacking = format.lacks(columns);
  const contested = chosen ? undefined : contestedTitle(header);
  if (!lacking && !contested)
    return { ...outline, ...sortRows(format, { ...header, columns }, rows) };
  const unclear = lacking
    ? `No column was found for the ${lacking}. Choose one, or check that the file has a header row.`
    : `Two columns are titled “${contested}”. Choose one, or rename the other.`;
  return { ...outline, unclear, good: [], problems: [{ row: headerRow, message: unclear }] };
}
