import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readFile } from './read-file';
import { rosterFormat } from './roster-format';

const ACCENTED = `Muñoz García Díaz José Hernández López Raúl Müller Zoë François Björk João Álvarez
  Émile Martí Miró MUÑOZ LÓPEZ CANTÚ PÉREZ O’Brien`.split(/\s+/);

const lastNameRead = (name: string, encoding: string, notes = '') =>
  readFile(rosterFormat, iconv.encode(`ID,Last,Notes\r\n1,Lee,${notes}\r\n2,${name},`, encoding))
    .good[1]?.item.lastName;

test.each(['macroman', 'cp437', 'cp850'])('one accent in %s refuses the file', (encoding) => {
  const writable = ACCENTED.filter((name) => !iconv.encode(name, encoding).includes('?'));
  expect(writable.length).toBeGreaterThan(10);
  for (const name of writable) {
    expect(() => lastNameRead(name, encoding), name).toThrow(/^Row 3 .*encoding.*CSV UTF-8/);
  }
});

test('Windows-1252 keeps its accents and punctuation, whatever the unread columns hold', () => {
  const names = [...ACCENTED, 'Smith–Jones', 'Šimon', 'Miloš', 'Lecœur', 'SIMÕES', 'Weiß'];
  expect(names.map((name) => lastNameRead(name, 'cp1252', 'new—call first'))).toEqual(names);
});

test('Unicode is taken at its word', () => {
  expect(lastNameRead('Ka’awa', 'utf8')).toBe('Ka’awa');
});
