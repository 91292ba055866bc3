import { BadRow, excerpt } from './file-format';

const SUFFIX = /,? (jr|sr|ii|iii|iv)\.?(?=,|$)/gi;
const INITIAL = /^\p{Letter}\.?$/u;
const PARTICLE = /^(de|del|della|di|da|dos|du|la|le|van|von|bin|al|el|st\.?|mac|mc)$/i;

function lastNameStart(words: string[]): number | undefined {
  if (words.length <= 2) return words.length - 1;
  const inner = words.slice(1, -1);
  const particle = inner.findIndex((word) => PARTICLE.test(word));
  if (particle >= 0) return particle + 1;
  const initial = inner.findLastIndex((word) => INITIAL.test(word));
  return initial >= 0 ? initial + 2 : undefined;
}

/** Refuses to guess at "Ana García López": with the wrong last name she could not register. */
export function splitFullName(
  fullName: string,
  knownFirst: string,
): { firstName: string; lastName: string } {
  const name = fullName.replace(SUFFIX, '');
  const [beforeComma = '', afterComma] = name.split(/, ?/);
  if (afterComma !== undefined)
    return { firstName: knownFirst || afterComma, lastName: beforeComma };
  if (knownFirst) return { firstName: knownFirst, lastName: name.replace(`${knownFirst} `, '') };

  const words = name.split(' ');
  const start = lastNameStart(words);
  if (start === undefined) {
    throw new BadRow(
      `It is unclear where the last name starts in “${excerpt(name)}”. Write it as “Last, First”.`,
    );
  }
  return { firstName: words.slice(0, start).join(' '), lastName: words.slice(start).join(' ') };
}
