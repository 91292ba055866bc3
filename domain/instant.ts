/** A moment as `toISOString` writes it. The fixed width lets `<` and `>` compare two. */
export type Instant = string;

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

export const toInstant = (time: string | number | Date): Instant => new Date(time).toISOString();

export const addMinutes = (instant: Instant, minutes: number): Instant =>
  toInstant(Date.parse(instant) + minutes * MS_PER_MINUTE);

export const msBetween = (from: Instant, to: Instant): number => Date.parse(to) - Date.parse(from);

export const minutesBetween = (from: Instant, to: Instant): number =>
  msBetween(from, to) / MS_PER_MINUTE;

export interface Span {
  startsAt: Instant;
  endsAt: Instant;
}

/** Back-to-back spans do not overlap. */
export const overlaps = (a: Span, b: Span): boolean =>
  a.startsAt < b.endsAt && b.startsAt < a.endsAt;
