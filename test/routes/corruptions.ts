// Ways to spoil one field of a valid call.
import fc from 'fast-check';
import type { Example } from './example';

interface Field {
  /** As in `['body', 'pairs', '0', 'in']`. */
  path: string[];
  value: unknown;
}

const fieldsIn = (parent: unknown, above: string[]): Field[] =>
  parent instanceof Object && !(parent instanceof Uint8Array)
    ? Object.entries(parent).flatMap(([key, value]) => {
        const path = [...above, key];
        return [{ path, value }, ...fieldsIn(value, path)];
      })
    : [];

export const fieldsOf = (example: Example) =>
  fieldsIn(example, []).filter(({ path }) => path.length > 1);

export function withField<Parent extends object>(parent: Parent, field: Field): Parent {
  const [key, ...path] = field.path;
  const child = Reflect.get(parent, key!) as object;
  const value = path.length > 0 ? withField(child, { ...field, path }) : field.value;
  return Object.assign(Array.isArray(parent) ? [] : {}, parent, { [key!]: value });
}

const anyOf = (...values: unknown[]) => fc.constantFrom(...values);
const asCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

const id = fc.oneof(fc.uuid(), anyOf('00000000-0000-0000-0000-000000000000'));
const date = anyOf('1000-01-01', '1883-11-18', '2027-03-14', '2028-02-29', '2999-12-31');
const instant = anyOf(
  '1000-01-01T00:00:00+23:59',
  '2027-03-07T14:00:00.123456789Z',
  '2999-12-31T23:59:59-23:59',
);
const number = anyOf(0, 1, -1, 0.5, 90, -90, 180, -180, 5e-324, 1e-200, 2 ** 31 - 1, 2 ** 53 - 1);
const text = fc.oneof(
  anyOf(' ', '%_\\', "'; --", '{"a",b}', '\ud800', '__proto__', 'constructor', 'a\r\nb'),
  anyOf('İ', 'ﷺ', '漢', '%').map((letter) => String(letter).repeat(200)),
  fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
);
const sortKeys = [
  [date],
  [number],
  [date, id],
  [instant, id],
  [number, id],
  [text, id],
  [number, instant, id],
  [text, text, id],
  [date, number, instant, id],
];

/** No field of a kind takes its `wrong` values. Some take its `odd` ones, and some do not. */
const kinds = {
  id: { wrong: ['7', 'g'.repeat(36)], odd: id },
  date: { wrong: ['2027-02-30', '2027-13-01', '0000-01-01', '275761-01-01', '3/9/27'], odd: date },
  instant: { wrong: ['2027-02-30T08:00:00Z', '2027-03-08T08:00:00', 'infinity'], odd: instant },
  time: { wrong: ['24:00', '08:60', '-1:00'], odd: anyOf('00:00', '02:30', '23:59') },
  text: { wrong: ['x'.repeat(2_001)], odd: text },
  // Only its hash is stored, so it may hold anything.
  password: { wrong: [''], odd: text },
  cursor: {
    wrong: ['made-up', ...[null, [], {}, [{}, {}, {}, {}], ['\0', '\0', '\0']].map(asCursor)],
    odd: fc.oneof(...sortKeys.map((key) => fc.tuple(...key))).map(asCursor),
  },
  number: { wrong: [1e308, -1e308, 2 ** 53, 'NaN', true], odd: number },
  boolean: { wrong: ['perhaps', 2], odd: fc.boolean() },
  object: { wrong: ['text', 7, true], odd: anyOf([], {}) },
};

function kindOf({ path, value }: Field): keyof typeof kinds {
  const name = path.at(-1);
  const type = typeof value;
  if (name === 'cursor' || name === 'password') return name;
  if (type === 'number' || type === 'boolean' || type === 'object') return type;
  if (/^[\da-f-]{36}$/.test(String(value))) return 'id';
  if (/^\d{4}-.*Z$/.test(String(value))) return 'instant';
  if (/^\d{4}-\d\d-/.test(String(value))) return 'date';
  return /^\d\d:\d\d$/.test(String(value)) ? 'time' : 'text';
}

function wrongValues(field: Field) {
  const { path, value } = field;
  const kind = kindOf(field);
  const notText = path[0] === 'body' && typeof value === 'string' ? [7, true, { length: 1 }] : [];
  const withNul = kind === 'password' ? [] : [`${value}\0`];
  return anyOf(...kinds[kind].wrong, ...notText, ...withNul, [value, value]);
}

function oddValues(field: Field) {
  const repeated = Array.isArray(field.value) ? [[...field.value, ...field.value]] : [];
  const blank = anyOf(undefined, null, '', ...repeated);
  return fc.oneof({ weight: 3, arbitrary: kinds[kindOf(field)].odd }, blank);
}

const oneFieldWith = (values: (field: Field) => fc.Arbitrary<unknown>) => (example: Example) =>
  fc
    .constantFrom(...fieldsOf(example))
    .chain((field) => values(field).map((value): Field => ({ ...field, value })));

export const wrongField = oneFieldWith(wrongValues);
export const oddField = oneFieldWith(oddValues);
