import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readFile } from './read-file';
import { rosterFormat } from './roster-format';
import { schoolFormat } from './school-format';

const words = (text: string) => text.split(/\s+/);
const ACCENTED = words(`Muñoz García Díaz José Hernández López Raúl Müller Zoë François João Álvarez
  Émile Martí Miró MUÑOZ LÓPEZ CANTÚ PÉREZ O’Brien`);

const readNames = (names: string[], encoding: string) =>
  readFile(
    rosterFormat,
    iconv.encode(['ID,Last', ...names.map((name, id) => `E${id},${name}`)].join('\r\n'), encoding),
  );
const lastNamesRead = (names: string[], encoding: string) =>
  readNames(names, encoding).good.map(({ item }) => item.lastName);

test('names that an old Mac CSV has garbled are left out, with the cause', () => {
  const { good, problems } = readNames(['Lee', ...ACCENTED], 'macroman');
  expect(good).toMatchObject([{ item: { lastName: 'Lee' } }]);
  expect(problems.map(({ message }) => message)).toEqual(
    ACCENTED.map(() => expect.stringMatching(/encoding.*CSV UTF-8/)),
  );
});

test('accents and punctuation that names do have are kept', () => {
  const western = [...ACCENTED, ...words('Smith–Jones O’neil Ja’nae MUñOZ Šimon SIMÕES Lê Weiß')];
  expect(lastNamesRead(western, 'cp1252')).toEqual(western);
  const others = words('Ka‘awa Nguyễn Wałęsa Çelik 王 Иванова');
  expect(lastNamesRead(others, 'utf8')).toEqual(others);
});

test('a school’s name and address are held to the same rule', () => {
  const rows = [
    'School,Address,ZIP',
    'St. Mary’s K–8 — Girls’ Annex,1 Elm St,60618',
    'Pe–a Academy,2 Elm St,60618',
    'Lincoln,3 Ca¤ada Rd,60618',
  ];
  const { good, problems } = readFile(schoolFormat, Buffer.from(rows.join('\n')));
  expect(good).toMatchObject([{ row: 2 }]);
  expect(problems).toMatchObject([{ row: 3 }, { row: 4 }]);
});
