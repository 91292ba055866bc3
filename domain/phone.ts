import { isPossiblePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Reads a number as people type it: a US one unless it starts with `+`. */
export function toE164(typed: string): string | null {
  const phone = parsePhoneNumberFromString(typed, 'US');
  return phone?.isValid() ? phone.number : null;
}

/** Checks only the length, so an area code that the library has yet to learn passes. */
export const isDialable = (typed: string): boolean => isPossiblePhoneNumber(typed, 'US');

export function formatPhone(number: string): string {
  const phone = parsePhoneNumberFromString(number, 'US');
  if (!phone) return number;
  return phone.countryCallingCode === '1' ? phone.formatNational() : phone.formatInternational();
}
