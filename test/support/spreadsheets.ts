import { utils, write } from '@e965/xlsx';

export const csv = (...lines: string[]) => Buffer.from(lines.join('\n'));

/** A workbook with a sheet for each key. A cell is a value, or SheetJS's description of one. */
export function xlsx(sheets: Record<string, unknown[][]>): Buffer {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: 'buffer', compression: true });
}
