// The inputs that many routes and forms share, each with the words that a person should see.
import moment from 'moment-timezone';
import { z } from 'zod';
import { limits } from '../limits';
import { toE164 } from '../phone';

const text = (most: number, missing: string): z.ZodString =>
  z
    .string(missing)
    .trim()
    .max(most, `Use at most ${most.toLocaleString('en-US')} characters.`)
    // PostgreSQL cannot store a NUL.
    .refine((value) => !value.includes('\0'), 'Remove the hidden NUL character.');

/** A required name, ID or address. `missing` is the message for an empty one. */
export const shortText = (missing: string): z.ZodString =>
  text(limits.nameLength, missing).min(1, missing);

export const optionalShortText = text(limits.nameLength, 'Enter text.');

/** A required reason or note. */
export const longText = (missing: string): z.ZodString =>
  text(limits.noteLength, missing).min(1, missing);

export const optionalLongText = text(limits.noteLength, 'Enter text.');

export const id = z.guid('That is not a valid id.').toLowerCase();

export const byId = z.object({ id });

export const byJobId = z.object({ jobId: id });

export const email = shortText('Enter an email address.')
  .toLowerCase()
  .pipe(z.email('Enter an email address like name@example.org.'));

export const phone = shortText('Enter a mobile number.')
  .transform(toE164)
  .pipe(z.string('Enter a mobile number with its area code.'));

const plausibleYear = /^[12]/;

export const date = z.iso
  .date({ error: 'Enter a real date, as YYYY-MM-DD.', abort: true })
  .regex(plausibleYear, 'Enter a year from 1000 to 2999.');

export const wallTime = z.iso.time({ precision: -1, error: 'Enter a time, as HH:MM.' });

const instantError = 'Enter an ISO 8601 time with its zone.';
const timeWithZone = /^[\d-]+T[\d:.,]+(Z|[+-][01]\d(:?[0-5]\d)?)$/;

// zod's own check refuses forms that other programs write, such as 08:00-06:00 and 08:00:00-0600.
export const instant = z
  .string(instantError)
  .regex(timeWithZone, { error: instantError, abort: true })
  .regex(plausibleYear, { error: 'Enter a year from 1000 to 2999.', abort: true })
  .transform((time) => moment.utc(time, moment.ISO_8601, true).toISOString())
  .pipe(z.string(instantError));

const degrees = (most: number, name: string): z.ZodNumber => {
  const error = `Enter a ${name} from -${most} to ${most}.`;
  return z.number(error).min(-most, error).max(most, error);
};

export const latitude = degrees(90, 'latitude');

export const longitude = degrees(180, 'longitude');

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false.');

const pageSizeError = `Ask for 1 to ${limits.pageMost} items.`;

export const pageQuery = z.object({
  cursor: optionalLongText.optional(),
  limit: z.coerce
    .number<number>(pageSizeError)
    .int(pageSizeError)
    .min(1, pageSizeError)
    .max(limits.pageMost, pageSizeError)
    .default(limits.pageDefault),
});

export type PageQuery = z.output<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ search: optionalShortText.optional() });

/** A body sent as `application/octet-stream`. */
export const fileBytes = z.instanceof(Uint8Array, { error: 'Send the file as the request body.' });
