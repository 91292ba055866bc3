import type { Place } from '@earlybell/domain/contract/places';
import { Refusal } from '@earlybell/domain/refusal';
import { findStateCode, findTown, findZip, wordsOf } from './gazetteer';

const COUNTRY = /\b(u\.? ?s\.?( ?a)?|united states( of america)?)[\s.,]*$/i;
const CLOSING_UNIT =
  /(#|\b(apt|apartment|unit|suite|ste|floor|lot))[\s.#]*([a-z]?-?\d[\w-]{0,3}|\b[a-z])$/i;
// The digits after a decimal point are a coordinate's.
const FIVE_DIGITS = /(?<!\d\.?)(\d{5})(?:[-–\s]?\d{4})?(?!\d)/g;
const NUMBERED_THING = /(#|\b(box|apt|unit|suite|ste|room|lot|county (road|rd)))[\s.]*$/i;
const STREET_KIND =
  /^(st|street|ave?|avenue|rd|road|dr|drive|ln|lane|blvd|way|pl|place|ct|court|cir|ter|tpke)$/;
const BEFORE_A_TOWN = /^(the|of|in|near|downtown)$/;
const STATE_OR_STREET = /^(ct|ne|wy)$/;
const LONGEST_NAME_WORDS = 5;

/** The last five words, then the last four, and so on: "West Virginia" comes before "Virginia". */
const endingsOf = (words: string[]): string[][] =>
  words.map((_, start) => words.slice(start)).slice(-LONGEST_NAME_WORDS);

/** A house number has its street after it, and a box number its label before it. */
function standsAsZip(before: string, after: string, { label }: Place): boolean {
  if (NUMBERED_THING.test(before)) return false;
  const [town = '', state = ''] = label.replace(/\d+$/, '').split(',');
  const rest = wordsOf(after).join();
  if (['', town, state, town + state].some((own) => wordsOf(own).join() === rest)) return true;
  return (
    (before !== '' && /^ *[,\n]/.test(after)) || endingsOf(wordsOf(before)).some(findStateCode)
  );
}

const byZip = (address: string): Place | undefined =>
  [...address.matchAll(FIVE_DIGITS)]
    .flatMap(({ 0: digits, 1: zip = '', index }) => {
      const place = findZip(zip);
      const [before, after] = [address.slice(0, index), address.slice(index + digits.length)];
      return place && standsAsZip(before, after, place) ? place : [];
    })
    .at(-1);

/** "45 Windsor Ct" is not in Connecticut, but "45 Elm St Windsor CT" is. */
const isOnlyAStreet = (words: string[]): boolean =>
  /^\d/.test(words[0] ?? '') &&
  STATE_OR_STREET.test(words.at(-1) ?? '') &&
  !words.slice(0, -2).some((word) => STREET_KIND.test(word));

/** Only a street comes before a town's name: Mount Lebanon is 200 miles from Lebanon. */
const townNamesIn = (words: string[]): string[][] =>
  endingsOf(words).filter((name) => {
    const before = words.slice(0, -name.length);
    const last = before.at(-1);
    return !last || /\d/.test(before.join()) || STREET_KIND.test(last) || BEFORE_A_TOWN.test(last);
  });

function byTown(address: string): Place | undefined {
  const parts = address
    .replace(/[\d\s,.-]+$/, '')
    .split(/[,\n]/)
    .map(wordsOf)
    .filter((words) => words.at(-1) !== 'county');
  const last = parts.at(-1) ?? [];
  if (isOnlyAStreet(last)) return undefined;
  for (const state of endingsOf(last)) {
    const stateCode = findStateCode(state);
    if (!stateCode) continue;
    // A town's name never spans a comma: "Oak Ave North, Chicago" is not in North Chicago.
    const words = state.length < last.length ? last.slice(0, -state.length) : (parts.at(-2) ?? []);
    const town = townNamesIn(words)
      .map((name) => findTown(name, stateCode))
      .find(Boolean);
    if (town) return town;
  }
  return undefined;
}

const withoutClosing = (address: string): string =>
  address.normalize('NFKC').replace(COUNTRY, '').trim().replace(CLOSING_UNIT, '');

/** The centre of the town that an address names, whatever its ZIP code. */
export const findNamedTown = (address: string): Place | undefined =>
  byTown(withoutClosing(address));

/** The centre of an address's ZIP code, else of its town. */
export const findPlace = (address: string): Place | undefined =>
  byZip(withoutClosing(address)) ?? findNamedTown(address);

export function geocode(address: string): Place {
  const place = findPlace(address);
  if (place) return place;
  const message = 'That address could not be placed. Add its ZIP code.';
  throw new Refusal(400, 'address_not_found', message, { address: message });
}
