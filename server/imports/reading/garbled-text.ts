// Excel's "CSV (Macintosh)" and "CSV (MS-DOS)" carry no mark of their encoding. They keep accented
// letters where Windows keeps punctuation, so Muñoz arrives as Mu–oz, and García as Garc’a.
import { unreadable } from '../refusals';
import { excerpt } from './file-format';
import type { Row } from './open-tables';

const anyOf = (...patterns: RegExp[]): string => patterns.map(({ source }) => source).join('|');

const AS_PEOPLE_WRITE = new RegExp(
  anyOf(
    /’(?=s\b|\p{Lu}|\d)|(?<=[sS])’/u, // O’Brien, St. Mary’s, Girls’ Prep
    /[–—\u00a0](?=\P{Ll})/u, // Smith–Jones
    /(?<!\p{L})[“‘]|”(?!\p{L})/u, // Robert “Bob”
    /(?<!\p{L})[ŠŽ]|(?<=[aeiou])[šž]|œ(?=u)/u, // Šimon, Miloš, Lecœur
    /[®°´]/u,
  ),
  'gu',
);

const MISPLACED = new RegExp(
  anyOf(
    /\p{L}[^\p{ASCII}À-ÿ]|[^\p{ASCII}À-ÿ]\p{L}/u, // JosŽ, Pe¤a
    /(?<!\p{L})[à-ÿ]\p{L}|[à-ÿ]\p{Lu}|\p{Lu}{2}[à-ÿ]|\p{Ll}[À-Þ]/u, // çngel, LîPEZ, MIRî, JoÆo
    /Õ(?!E)|Ð/u, // OÕBrien, but not SIMÕES
  ),
  'u',
);

const isGarbled = (text: string): boolean => MISPLACED.test(text.replace(AS_PEOPLE_WRITE, ' '));

/** One such cell refuses the whole file, since others may be wrong and still look like names. */
export function refuseGarbledText(rows: Row[], columns: number[]): void {
  for (const { number, cells } of rows) {
    const garbled = columns.map((column) => cells[column] ?? '').find(isGarbled);
    if (garbled) {
      throw unreadable(
        `Row ${number} reads as “${excerpt(garbled)}”, so this file’s encoding may be garbling accents. Save it again as CSV UTF-8 or XLSX.`,
      );
    }
  }
}
