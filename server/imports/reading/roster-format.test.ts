import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { csv, xlsx } from '../../../test/support/spreadsheets';
import { readFile } from './read-file';
import { rosterFormat } from './roster-format';

const read = (file: Buffer) => readFile(rosterFormat, file);
const people = (file: Buffer) => read(file).good.map(({ item }) => item);

const CLEAN = 'Employee ID,Last name,First name\n00412,Muñoz,Ana\n00007,Peña,Sam\n';
const padded = (v: number) => ({ t: 'n', v, z: '00000' });
const SHEET = [
  ['Substitutes'],
  [],
  [null, 'ID', 'Last', 'First'],
  [null, padded(412), 'Muñoz', 'Ana'],
  [null, padded(7), 'Peña', 'Sam'],
];

test.each(
  Object.entries({
    commas: csv(CLEAN),
    semicolons: csv(CLEAN.replaceAll(',', ';')),
    'bare carriage returns': csv(CLEAN.replaceAll('\n', '\r')),
    'a byte-order mark': csv(`\uFEFF${CLEAN}`),
    'Excel’s Windows encoding': iconv.encode(CLEAN.replaceAll('\n', '\r\n'), 'windows-1252'),
    'big-endian Unicode': iconv.encode(CLEAN, 'utf16be', { addBOM: true }),
    'Excel’s Unicode text': iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16'),
    'a title and empty rows': csv('Substitutes, spring 2027', '', CLEAN.replaceAll('\n', '\n,,\n')),
    'a repeated header': csv('ID,Last,First', '00412,Muñoz,Ana', 'ID,Last,First', '00007,Peña,Sam'),
    'protected zeros': csv(CLEAN.replace('00412', '="00412"').replace('00007', "'00007")),
    'other titles and extra columns': csv(
      'ID|Manager Last Name|GIVEN_NAME|Surname|Emp #',
      '1|Reyes|Ana|Muñoz|00412',
      '2|Reyes|Sam|Peña|00007',
    ),
    '"Last, First" names': csv('Staff No;Name', '00412;Muñoz, Ana', '00007;Peña Jr., Sam'),
    'full names': csv('EmployeeID,Full Name', '00412,Ana Muñoz', '00007,Sam Peña'),
    'first names under "Name"': csv('ID,Name,Surname', '00412,Ana,Muñoz', '00007,Sam,Peña'),
    'first names and full names': csv('ID,First,Name', '00412,Ana,ANA M. Muñoz', '00007,Sam,Peña'),
    'a header of two rows': csv('ID,Name,', ',First,Last', '00412,Ana,Muñoz', '00007,Sam,Peña'),
    'spaces before quotes': csv('ID, Last, First', '00412, "Muñoz", "Ana"', '00007, "Peña", Sam'),
    'numbers that a workbook shows with zeros': xlsx({ Staff: SHEET }),
  }),
)('a roster with %s reads the same', (_, file) => {
  expect(read(file).problems).toEqual([]);
  expect(people(file)).toEqual([
    { employeeId: '00412', lastName: 'Muñoz', firstName: 'Ana', email: null },
    { employeeId: '00007', lastName: 'Peña', firstName: 'Sam', email: null },
  ]);
});

test('of several sheets the one with a roster is read, and the preview says which', () => {
  const { good, warnings } = read(xlsx({ Notes: [['Read me']], Staff: SHEET }));
  expect(good.map(({ row }) => row)).toEqual([4, 5]);
  expect(warnings).toEqual(['Only the sheet “Staff” is read.']);
});

test.each([
  ['Lee', 'Lee'],
  ['Kim J. Lee III', 'Lee'],
  ['Maria de la Cruz', 'de la Cruz'],
  ['García López, Ana', 'García López'],
  ['Mary Ann Van Dyke', 'Van Dyke'],
  ['Dr. Kim Lee, Ph.D.', 'Lee'],
  ['Robert (Bob) Smith (000412)', 'Smith'],
  ['Naoko Ii', 'Ii'],
])('the last name in %s is %s', (name, lastName) => {
  expect(people(csv('ID;Name', `1;${name}`))).toMatchObject([{ lastName }]);
});

test.each([';Ana García de León', ';José Ortega y Gasset', ';Lee K.', 'Bob;Robert Smith'])(
  'no last name is guessed from %s',
  (names) => {
    expect(read(csv('ID;First;Name', `1;${names}`)).problems).toEqual([
      { row: 2, message: expect.stringContaining('Last, First') },
    ]);
  },
);

test.each([
  ['Legal Name - Last Name,Email - Primary Work', '10412.0,Lee,kim@example.org'],
  ['Legal Last Name,Work Contact: Work Email', '"10,412",Lee,Kim Lee <kim@example.org>'],
  ['Last,Alternate Email', '10412,Lee,mailto:kim@example.org'],
])('an export with %s is understood', (titles, row) => {
  expect(people(csv(`File #,${titles}`, row))).toMatchObject([
    { employeeId: '10412', lastName: 'Lee', email: 'kim@example.org' },
  ]);
});

test('an ID with more digits than a workbook keeps is left out', () => {
  const file = xlsx({
    Staff: [
      ['ID', 'Last'],
      [1234567890123450, 'Lee'],
    ],
  });
  expect(read(file).problems).toEqual([{ row: 2, message: expect.stringContaining('shortened') }]);
});

test.each([
  ['Status', 'ACTIVE', 'active'],
  ['Employment Status', 'Terminated', 'inactive'],
  ['Status', 'Not active', 'inactive'],
  ['Active?', 'Y', 'active'],
  ['Inactive', 'yes', 'inactive'],
  ['Status', '', undefined],
  ['Position Status', 'A - Active', 'active'],
  ['Status', 'T-Terminated', 'inactive'],
  ['Status', 'Non-active', 'inactive'],
  ['Status', 'Paid Leave', 'inactive'],
  ['Status', 'Part-Time', undefined],
  ['Marital Status', 'Separated', undefined],
])('under %s, "%s" means %s', (title, cell, rosterStatus) => {
  expect(people(csv(`ID,Surname,${title}`, `1,Lee,${cell}`))).toMatchObject([{ rosterStatus }]);
});

test('of two status columns, the one that gives the kind of work is passed over', () => {
  const file = csv(
    'ID,Last,Employment Status,Status',
    '1,Lee,Part-Time,Inactive',
    '2,Ng,Terminated,Inactive',
  );
  expect(people(file)).toMatchObject([{ rosterStatus: 'inactive' }, { rosterStatus: 'inactive' }]);
});

test('a column that is filled only far down the file is still read', () => {
  const blanks = Array.from({ length: 300 }, (_, id) => `${id},Lee,`);
  expect(people(csv('ID,Surname,Status', ...blanks, '300,Lee,Retired')).at(-1)?.rosterStatus).toBe(
    'inactive',
  );
});

test('each problem names its row and its cause, and of a repeated row the first wins', () => {
  const { good, problems } = read(
    csv(
      'ID,Name,Email,Status',
      'a1,Kim Lee,n/a,',
      '',
      'A1,Sam Ortiz',
      ',Sam Ortiz',
      '3,Lee,kim@',
      '4,Lee,,Pending',
      '5,Ana García López',
      '1.23E+11,Lee',
      '6,Lee, Kim,,Active',
      'Total,8',
      'Totals:,Employees:8',
      'N/A,Lee',
      '7,#REF!',
      '8,Lee,,Active (On Leave)',
      '9,Nguy?n',
      '10,MuÃ±oz',
      '11,Sol’s',
    ),
  );
  expect(good).toMatchObject([{ row: 2, item: { lastName: 'Lee' } }]);
  expect(problems.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [
      /^4 .*ID of row 2/,
      /^5 .*employee ID/,
      /^6 .*kim@/,
      /^7 .*Pending/,
      /^8 .*Last, First/,
      /^9 .*shortened/,
      /^10 .*more cells/,
      /^11 .*not a last name/,
      /^12 .*not a last name/,
      /^13 .*employee ID/,
      /^14 Enter a last name/,
      /^15 .*unclear/,
      /^16 .*lost a letter/,
      /^17 .*lost a letter/,
      /^18 .*not a last name/,
    ].map((cause) => expect.stringMatching(cause)),
  );
});

test.each([
  ['No column was found for the employee ID', csv('00412,Muñoz', '00007,Peña')],
  ['Two columns are titled “ID”', csv('ID,Surname,ID', '1,Lee,2')],
])('an ambiguous file is not read: %s', (cause, file) => {
  expect(read(file)).toMatchObject({ good: [], unclear: expect.stringContaining(cause) });
});

test.each([
  ['is empty', csv('', ' ')],
  ['Row 2 has a quotation mark', csv('ID,Surname', '1,"Lee', '2,Ortiz')],
  ['not a CSV or XLSX', xlsx({ Staff: SHEET }).subarray(0, 900)],
  ['not a CSV or XLSX', Buffer.from(zipSync({ 'letter.txt': csv('Dear Ana') }))],
  ['not a CSV or XLSX', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
])('a file that cannot be read is refused: %s', (cause, file) => {
  expect(() => read(file)).toThrow(cause);
});
