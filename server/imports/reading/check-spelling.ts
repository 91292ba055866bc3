import { BadRow, excerpt } from './file-format';

const IN_NO_NAME = [
  /\p{L}[?¡\ufffd‚„†‡‰‹›ƒˆ¢-§©±\x80-\x9f]|[?\ufffd‚†‡ƒµ\x80-\x9f]\p{L}/u, // Nguy?n, Hern‡ndez
  /\p{L}[–—]\p{Ll}|\p{Ll}—$/u, // Mu–oz, but not Smith–Jones
  /[^\P{L}aeiouAEIOU]’(?![st]\b)\p{Ll}|[^s]’$/u, // Garc’a, but not O’neil or St. Mary’s
  /\p{Ll}‘(?![aeiouāēīōū\p{Lu}])/u, // Zo‘, but not Hawai‘i
  /\p{Ll}[À-ÞŠŽŸ]|[çêîò]\p{Lu}|\p{Lu}{2}[çêîò]|^ç/u, // JosŽ, LîPEZ
  /\p{L}[ÕŸ]\p{Lu}?\p{Ll}|œ(?!u)/u, // OÕBrien, MŸller, Raœl
];

/** People register and search by typing a name, so one that has lost a letter must not be saved. */
export function checkSpelling(...names: string[]): void {
  const damaged = names.find((name) => IN_NO_NAME.some((pattern) => pattern.test(name)));
  if (damaged) {
    throw new BadRow(
      `“${excerpt(damaged)}” seems to have lost a letter to the file’s encoding. Save the file as CSV UTF-8 or XLSX, or retype it.`,
    );
  }
}
