import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Reads a number as people type it: a US one unless it starts with `+`. */
export function toE164(typed: string): string | null {
  const phone = parsePhoneNumberFromString(typed, 'US');
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(number: string): string {
  const phone = parsePhoneNumberFromString(number, 'US');
  if (!phone) return number;
  return phone.countryCallingCode === '1' ? phone.formatNational() : phone.formatInternational();
}
