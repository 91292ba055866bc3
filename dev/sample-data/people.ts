// The sample agency's roster. Everyone on it is invented.
import type { Position } from '@earlybell/domain/distance';
import { sampleId } from './sample-id';

/** Of every sample account. */
export const PASSWORD = 'ring-the-bell';

export interface SamplePerson {
  id: string;
  employeeId: string;
  firstName: string;
  lastName: string;
}

export interface SampleSubstitute extends SamplePerson {
  home: Position;
  subjects: string[];
}

export const emailOf = ({ firstName }: SamplePerson): string =>
  `${firstName.toLowerCase()}@example.org`;

const person = (employeeId: string, firstName: string, lastName: string): SamplePerson => ({
  id: sampleId(employeeId),
  employeeId,
  firstName,
  lastName,
});

const substitute = (
  who: SamplePerson,
  lat: number,
  lng: number,
  ...subjects: string[]
): SampleSubstitute => ({ ...who, home: { lat, lng }, subjects });

export const dispatcher = person('D100', 'Marta', 'Reyes');

// prettier-ignore
export const substitutes = {
  ana: substitute(person('2041', 'Ana', 'Muñoz'), 42.0546, -87.6943, 'Math', 'Science', 'Reading'),
  devon: substitute(person('2057', 'Devon', 'Carter'), 42.0312, -87.7338, 'Math', 'PE'),
  priya: substitute(person('2063', 'Priya', 'Raman'), 42.0741, -87.7569, 'Math', 'Science'),
  tom: substitute(person('2088', 'Tom', 'O’Brien'), 42.0118, -87.8124, 'English', 'History'),
  grace: substitute(person('2102', 'Grace', 'Okafor'), 41.9903, -87.6701, 'Reading', 'Special Ed'),
  luis: substitute(person('2119', 'Luis', 'Herrera'), 42.0056, -87.7212, 'Art', 'Music'),
  hannah: substitute(person('2134', 'Hannah', 'Lindqvist'), 42.0405, -87.7793),
  wei: substitute(person('2150', 'Wei', 'Zhang'), 42.1027, -87.8861, 'Math', 'Science'),
  samir: substitute(person('2166', 'Samir', 'Haddad'), 42.0269, -87.8057),
  joan: substitute(person('2171', 'Joan', 'Whitfield'), 41.9764, -87.6932, 'Math'),
  carl: substitute(person('00412', 'Carl', 'Novak'), 42.0633, -87.7418, 'History'),
};

export const inactiveEntry = person('1001', 'Pat', 'Doyle');
export const unregisteredEntry = person('1002', 'Jordan', 'Lee');
