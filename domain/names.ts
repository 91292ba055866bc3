const accentsAndPunctuation = /[\u0300-\u036f\s\-\u2010-\u2015'`´‘’ʻʼ]/g;

const bareName = (name: string): string =>
  name.normalize('NFD').toLowerCase().replace(accentsAndPunctuation, '');

/** Ignores letter case, accents, spaces, hyphens and apostrophes. */
export const sameLastName = (a: string, b: string): boolean => bareName(a) === bareName(b);
