// For the Jobs list, which everyone asks for at once. Reading its rows into objects and writing them
// out again took nearly half of the server's time, so PostgreSQL writes the JSON and it is passed on.
import type { Page } from '@earlybell/domain/contract/shapes';
import { Column, is, isSQLWrapper, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** A `Value` that is already written as JSON. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text);
  }
}

interface Selection {
  [name: string]: SQLWrapper | Selection;
}

const quoted = (text: SQLWrapper): SQL => sql`'"', ${text}, '"'`;

/** Arguments for `concat`. Ids, dates and times need no escaping, and `to_json` is slow. */
function written(field: SQLWrapper): SQL {
  const type = is(field, Column) && field.notNull ? field.getSQLType() : '';
  if (type === 'uuid' || type === 'date') return quoted(field);
  if (type === 'time') return quoted(sql`left(${field}::text, 5)`);
  if (type.startsWith('timestamp')) {
    return quoted(sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
  }
  return sql`coalesce(to_json(${field}), 'null')`;
}

/** The row that selecting these fields would give. `json_build_object` is much slower. */
export function asJson<Fields extends Selection>(
  fields: Fields,
): SQL<JsonText<SelectResultFields<Fields>>> {
  const members = Object.entries(fields).map(([name, field], index) => {
    const opening = sql.raw(`'${index === 0 ? '{' : ','}"${name}":'`);
    return sql`${opening}, ${isSQLWrapper(field) ? written(field) : asJson(field)}`;
  });
  return sql`concat(${sql.join(members, sql`, `)}, '}')`.mapWith(
    (text) => new JsonText<SelectResultFields<Fields>>(text),
  );
}

export function pageAsJson<Item>(page: Page<{ json: JsonText<Item> }>): JsonText<Page<Item>> {
  const items = page.items.map(({ json }) => json.text).join();
  return new JsonText(`{"items":[${items}],"nextCursor":${JSON.stringify(page.nextCursor)}}`);
}
