import { read, type CellObject, type WorkBook } from '@e965/xlsx';
import { limits } from '@earlybell/domain/limits';
import { Refusal } from '@earlybell/domain/refusal';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { tooLarge, unreadable } from '../refusals';

export interface Row {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

/** One way to read a file: a sheet of a workbook, or text split at one kind of separator. */
export interface Table {
  sheetName?: string;
  /** The rows that hold something: all of them, or those among the first `most`. */
  rows(most?: number): Row[];
}

const SEPARATORS = [',', ';', '\t', '|'];
// Given a free choice, a detector can take a short Western list for Polish and read Muñoz as Muńoz.
const OFFICE_ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'cp1252'];
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NULL|NUM|DIV\/0)!)$/;
const ZIP_SIGNATURE = 'PK\x03\x04';
const MOST_UNPACKED_BYTES = 5 * limits.fileBytes;
// Far enough past the limit to tell that a file is over it.
const LAST_ROW_READ = limits.fileRows + 5_000;

const notATable = (): Refusal =>
  unreadable(
    'That is not a CSV or XLSX file, or it is damaged or locked. Save it again as one of those.',
  );

/**
 * Drops what cannot be seen, a formula's error, the quotes of a cell that follows ", ", and the
 * `="00412"` or `'00412` with which exports protect a zero.
 */
const tidy = (cell: string): string =>
  cell
    .toWellFormed()
    .normalize()
    .replace(FULL_WIDTH, (letters) => letters.normalize('NFKC'))
    .replace(/(?!\p{Join_Control})\p{Format}/gu, '')
    .trim()
    .replace(FORMULA_ERROR, '')
    .replace(/^=?"([^"]*)"$|^'(\d+)$/, '$1$2');

const filledRows = (grid: string[][]): Row[] =>
  grid
    .map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));

function textTables(file: Buffer): Table[] {
  const { encoding } = chardet.detect(file, {
    includeEncodings: OFFICE_ENCODINGS,
    maxBytes: limits.fileBytes,
  });
  if (!encoding) throw notATable();
  const text = iconv.decode(file, encoding).replace(/\r{1,2}\n|\r/g, '\n');
  return SEPARATORS.map((delimiter) => ({
    rows(most) {
      const { data, errors } = Papa.parse<string[]>(text, {
        delimiter,
        preview: most ?? LAST_ROW_READ,
      });
      // A stray quote swallows the rows after it. Under the wrong separator, any quote looks stray.
      if (errors[0] && most === undefined) {
        throw unreadable(
          `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`,
        );
      }
      return filledRows(data);
    },
  }));
}

/** SheetJS would inflate a file of any size, so it gets one that is already unpacked. */
function openWorkbook(file: Buffer): WorkBook {
  let unpackedBytes = 0;
  try {
    const parts = unzipSync(file, {
      filter: ({ size, originalSize }) => {
        unpackedBytes += Math.max(size, originalSize);
        if (unpackedBytes > MOST_UNPACKED_BYTES) throw tooLarge();
        return true;
      },
    });
    const stored = Buffer.from(zipSync(parts, { level: 0 }).buffer);
    return read(stored, {
      dense: true,
      sheetRows: LAST_ROW_READ,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    throw error instanceof Refusal ? error : notATable();
  }
}

/** A whole number reads as it is shown (00412), unless that would round it or add punctuation. */
function textOf(cell?: CellObject): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  // Excel keeps 15 digits of a number, so a longer ID must not pass for a whole one.
  if (typeof cell.v === 'number' && cell.v >= 1e15) return cell.v.toExponential();
  return Number.isInteger(cell.v) && cell.w && !/[.,+]/.test(cell.w) ? cell.w : String(cell.v);
}

function sheetTables(file: Buffer): Table[] {
  const { SheetNames, Sheets, Workbook } = openWorkbook(file);
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((sheetName) => {
    const grid: CellObject[][] = Sheets[sheetName]?.['!data'] ?? [];
    return {
      sheetName,
      rows: (most) => filledRows(grid.slice(0, most).map((row) => Array.from(row, textOf))),
    };
  });
}

export const openTables = (file: Buffer): Table[] =>
  file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
    ? sheetTables(file)
    : textTables(file);
