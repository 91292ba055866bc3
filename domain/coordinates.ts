// Coordinates as maps and spreadsheets write them.
import type { Position } from './distance';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`[-+−]?${NUMBER}(?:°(?: ?${NUMBER}['′](?: ?${NUMBER}["″'′]{1,2})?)?)?(?: ?[NSEW])?`;
const ONE_ANGLE = new RegExp(`^${ANGLE}$`, 'i');
const PAIR = new RegExp(String.raw`^[([]? ?(${ANGLE})(?: ?[,;] ?| )(${ANGLE}) ?[)\]]?$`, 'i');
const WELL_KNOWN_TEXT = /POINT ?Z? ?\(+ ?(\S+) ([^\s)]+)/i;

const singleSpaced = (text: string): string => text.trim().replace(/\s+/g, ' ');

/** Undoes a spreadsheet's number formats: `(87.5)`, `87.5-` and `-8.75E+01`. */
const plainNumber = (text: string): string =>
  text
    .replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2')
    .replace(/^-?[\d.]+e[-+]?\d+$/i, (scientific) => String(Number(scientific)));

/** Reads `-87.5502`, `87,5502 W` or `87°33'00.7"W`. Null for what cannot be degrees. */
export function parseDegrees(typed: string): number | null {
  const text = plainNumber(singleSpaced(typed));
  if (!ONE_ANGLE.test(text)) return null;
  const parts = Array.from(text.match(/[\d.,]+/g) ?? [], (part) => Number(part.replace(',', '.')));
  const degrees = parts.reduce((sum, part, place) => sum + part / 60 ** place, 0);
  if (degrees > 180) return null;
  return /^[-−]|[SW]$/i.test(text) ? -degrees : degrees;
}

/** Null also for 0, 0, which lists use for "unknown". */
export function toPosition(latitude: string, longitude: string): Position | null {
  const first = parseDegrees(latitude);
  const second = parseDegrees(longitude);
  if (!first || !second) return null;
  // No school is in Antarctica: such a latitude is an American longitude, written first.
  const [lat, lng] = first < -60 ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 ? { lat, lng } : null;
}

/** Reads `41.7448, -87.5502`, the same in brackets, or `POINT (-87.5502 41.7448)`. */
export function parsePosition(typed: string): Position | null {
  const text = singleSpaced(typed);
  const [, x, y] = WELL_KNOWN_TEXT.exec(text) ?? [];
  if (x && y) return toPosition(y, x);
  const [, lat = '', lng = ''] = PAIR.exec(text) ?? [];
  return toPosition(lat, lng);
}
