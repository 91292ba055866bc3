import type { Columns } from '@earlybell/domain/contract/imports';
import type { z } from 'zod';

export interface ColumnKind {
  /** The likeliest first. They meet a title in lower case, with only its letters and digits. */
  titles: RegExp[];
  /** Rules out a column with the right title and the wrong contents. */
  holds?: (cell: string) => boolean;
}

/** How one kind of file is recognised and read. */
export interface FileFormat<Field extends string, Item> {
  columnKinds: Record<Field, ColumnKind>;
  /** Names something that no row can do without, if these columns lack it. */
  lacks(columns: Columns<Field>): string | undefined;
  /** Throws a `BadRow`. A field with no column reads as empty. */
  readRow(cell: (field: Field) => string, title: (field: Field) => string): Item;
  /** What makes two rows the same, in words and as a key. */
  identity: { name: string; of(item: Item): string };
}

export class BadRow extends Error {}

export function checkRow<Item>(schema: z.ZodType<Item>, cells: Record<string, string>): Item {
  const onOneLine = Object.entries(cells).map(([field, cell]) => [
    field,
    cell.replace(/\s+/g, ' '),
  ]);
  const result = schema.safeParse(Object.fromEntries(onOneLine));
  if (result.success) return result.data;
  throw new BadRow(result.error.issues.map(({ message }) => message).join(' '));
}

export const squeeze = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace('#', 'no')
    .replace(/[^a-z\d]/g, '');

export const withoutFiller = (cell: string): string =>
  /^(-+|[–—†‡]|0|n\/?a|none|<?null>?|unknown|tb[ad]|not available|no data)$/i.test(cell)
    ? ''
    : cell;

const EXCERPT_LENGTH = 60;

export const excerpt = (cell: string): string =>
  cell.length > EXCERPT_LENGTH ? `${cell.slice(0, EXCERPT_LENGTH)}…` : cell;
