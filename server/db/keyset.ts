import type { Page } from '@earlybell/domain/contract/shapes';
import { invalidField } from '@earlybell/domain/refusal';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';

type KeyValue = string | number;

interface KeyPart<Row> {
  by: SQLWrapper;
  of: (row: Row) => KeyValue;
  /** Checks the value when it comes back in a cursor. */
  schema: z.ZodType<KeyValue>;
}

export interface Keyset<Row> {
  orderBy: SQL[];
  read: (cursor: string) => KeyValue[];
  after: (cursor?: string) => SQL | undefined;
  /** Takes `limit + 1` rows: the extra one tells that there is a next page. */
  page: <Item extends Row>(rows: Item[], limit: number) => Page<Item>;
}

/** A list's order, and the cursors that page through it. The last part must be unique. */
export function keyset<Row>(parts: KeyPart<Row>[], direction: 'asc' | 'desc' = 'asc'): Keyset<Row> {
  const columns = parts.map((part) => part.by);

  function read(cursor: string): KeyValue[] {
    try {
      const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
      return parts.map((part, position) => part.schema.parse(values[position]));
    } catch {
      throw invalidField('cursor', 'That cursor did not come from this list.');
    }
  }

  const write = (row: Row): string =>
    Buffer.from(JSON.stringify(parts.map((part) => part.of(row)))).toString('base64url');

  return {
    orderBy: columns.map((column) => (direction === 'asc' ? asc(column) : desc(column))),
    read,
    after: (cursor) =>
      cursor ? sql`${columns} ${direction === 'asc' ? sql`>` : sql`<`} ${read(cursor)}` : undefined,
    page: (rows, limit) => {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return { items: rows.slice(0, limit), nextCursor: last === undefined ? null : write(last) };
    },
  };
}
