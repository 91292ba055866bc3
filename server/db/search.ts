import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Drops case, accents and apostrophes, so that "munoz" finds Muñoz and "obrien" O’Brien. */
export const folded = (text: SQL): SQL =>
  sql`lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'))`;

export const wordsOfSearch = (search = ''): string[] => search.split(/[\s,]+/).filter(Boolean);

/** Every word of `search` is some part of a `searchText` column. An empty search is no condition. */
export function matchesSearch(searchText: SQLWrapper, search?: string): SQL | undefined {
  const words = wordsOfSearch(search);
  if (words.length === 0) return undefined;
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const conditions = patterns.map((pattern) => sql`${searchText} like ${folded(sql`${pattern}`)}`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}
