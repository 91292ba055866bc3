import { BadRow, excerpt } from './file-format';

const NO_PART_OF_A_NAME = [
  / ?[([][^()[\]]*[)\]]/g, // Robert (Bob) Smith (On Leave)
  /^(mr|mrs|ms|mx|dr)\.? /i,
  /,? (Ph\.?D|Ed\.?D|M\.?Ed|PHD|MBA|NBCT)\.?(?=,|$)/g,
  // The Ii of Naoko Ii is her last name.
  /,? ([JjSs][Rr]|II|ii|III|[Ii]ii|[Ii][Vv])\.?(?=,|$)/g,
];
// The y of "Ortega y Gasset" is no initial.
const INITIAL = /^(?!y$)\p{Cased}\.?$/u;
const PARTICLE = /^(de|del|della|di|da|dos|du|la|le|van|von|bin|al|el|st\.?|mac|mc)$/i;
// These also stand inside a last name, as in "García de León".
const JOINING_PARTICLE = /^(de|del|da|dos)$/i;

/** `words` are those after the first name. Undefined if they can be read in two ways. */
function lastNameStart(words: string[]): number | undefined {
  const start = words.findIndex((word) => !INITIAL.test(word));
  if (start < 0) return undefined;
  if (start === words.length - 1) return start;
  const inner = words.slice(0, -1);
  const particle = inner.findIndex((word) => PARTICLE.test(word));
  const afterInitial = inner.findLastIndex((word) => INITIAL.test(word)) + 1;
  if (particle < 0) return afterInitial || undefined;
  return particle > afterInitial && JOINING_PARTICLE.test(inner[particle] ?? '')
    ? undefined
    : particle;
}

/** Refuses to guess at "Ana García López": with the wrong last name she could not register. */
export function splitFullName(
  fullName: string,
  knownFirst: string,
): { firstName: string; lastName: string } {
  const name = NO_PART_OF_A_NAME.reduce((rest, part) => rest.replace(part, ''), fullName).trim();
  const [beforeComma = '', afterComma] = name.split(/, ?/);
  if (afterComma !== undefined || !name.includes(' '))
    return { firstName: knownFirst || (afterComma ?? ''), lastName: beforeComma };

  const words = name.split(' ');
  const startsAsKnown = name.toLowerCase().startsWith(`${knownFirst.toLowerCase()} `);
  const firstWords = knownFirst.split(' ').length;
  // Beside the first name Bob, "Robert Smith" could be a full name or a last name.
  const start = knownFirst && !startsAsKnown ? undefined : lastNameStart(words.slice(firstWords));
  if (start === undefined) {
    throw new BadRow(
      `It is unclear where the last name starts in “${excerpt(name)}”. Write it as “Last, First”.`,
    );
  }
  return {
    firstName: knownFirst || words.slice(0, firstWords + start).join(' '),
    lastName: words.slice(firstWords + start).join(' '),
  };
}
