const spacesAndPunctuation = /[\s\-\u2010-\u2015'`´‘’ʻʼ]/g;

// In capitals, the Turkish ı is an ordinary I.
const bareName = (name: string): string => name.toUpperCase().replace(spacesAndPunctuation, '');

/** Ignores letter case, accents, spaces, hyphens and apostrophes. */
export const sameLastName = (a: string, b: string): boolean =>
  bareName(a).localeCompare(bareName(b), 'en', { sensitivity: 'base' }) === 0;
