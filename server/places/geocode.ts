import type { Place } from '@earlybell/domain/contract/places';
import { Refusal } from '@earlybell/domain/refusal';
import { findStateCode, findTown, findZip, wordsOf } from './gazetteer';

const COUNTRY = /\b(u\.? ?s\.?( ?a)?|united states( of america)?)[\s.,]*$/i;
const FIVE_DIGITS = /(?<!\d)(\d{5})(?:[-–\s]?\d{4})?(?!\d)/g;
const NUMBERED_THING = /(#|\b(box|apt|unit|suite|ste|room))[\s.]*$/i;
const LONGEST_NAME_WORDS = 5;

/** The last five words, then the last four, and so on: "West Virginia" comes before "Virginia". */
const endingsOf = (words: string[]): string[][] =>
  words.map((_, start) => words.slice(start)).slice(-LONGEST_NAME_WORDS);

/** A house number has its street after it, and a box number its label before it. */
function standsAsZip(before: string, after: string): boolean {
  if (NUMBERED_THING.test(before)) return false;
  if (wordsOf(after).length === 0) return true;
  return (
    (before !== '' && /^ *[,\n]/.test(after)) || endingsOf(wordsOf(before)).some(findStateCode)
  );
}

const byZip = (address: string): Place | undefined =>
  [...address.matchAll(FIVE_DIGITS)]
    .filter(({ 0: digits, index }) =>
      standsAsZip(address.slice(0, index), address.slice(index + digits.length)),
    )
    .map(([, zip = '']) => findZip(zip))
    .findLast(Boolean);

function byTown(address: string): Place | undefined {
  const parts = address
    .replace(/[\d\s,.-]+$/, '')
    .split(/[,\n]/)
    .map(wordsOf);
  const last = parts.at(-1) ?? [];
  for (const state of endingsOf(last)) {
    const stateCode = findStateCode(state);
    if (!stateCode) continue;
    // A town's name never spans a comma: "Oak Ave North, Chicago" is not in North Chicago.
    const words = state.length < last.length ? last.slice(0, -state.length) : (parts.at(-2) ?? []);
    const town = endingsOf(words)
      .map((name) => findTown(name, stateCode))
      .find(Boolean);
    if (town) return town;
  }
  return undefined;
}

/** The centre of an address's ZIP code, else of its town. */
export function findPlace(address: string): Place | undefined {
  const domestic = address.replace(COUNTRY, '').trim();
  return byZip(domestic) ?? byTown(domestic);
}

export function geocode(address: string): Place {
  const place = findPlace(address);
  if (place) return place;
  const message = 'That address could not be placed. Add its ZIP code.';
  throw new Refusal(400, 'address_not_found', message, { address: message });
}
