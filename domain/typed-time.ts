import { z } from 'zod';
import type { WallTime } from './school-time';

const TYPED_TIME = /^(\d{1,2})[:.]?(\d{2})?(?:([ap])\.?m?\.?)?$/;
const FIRST_MORNING_HOUR = 6;

function hourOfDay(typed: string, half: string | undefined): number | null {
  const hour = Number(typed);
  if (half) return hour < 1 || hour > 12 ? null : (hour % 12) + (half === 'p' ? 12 : 0);
  if (hour > 23) return null;
  // No school is open at 3 a.m., so a bare "3" is the afternoon. "03" is the 24-hour clock's.
  return hour < FIRST_MORNING_HOUR && !typed.startsWith('0') ? hour + 12 : hour;
}

/** Reads a time as people type it: "8", "815", "8:15a", "3:15 PM" or "15:15". */
export function parseTypedTime(typed: string): WallTime | null {
  const [, hours, minutes = '00', half] =
    TYPED_TIME.exec(typed.toLowerCase().replace(/\s/g, '')) ?? [];
  const hour = hours === undefined ? null : hourOfDay(hours, half);
  if (hour === null || Number(minutes) > 59) return null;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** A form's time field, which gives the contract's `HH:mm`. */
export const typedTime = z
  .string()
  .transform(parseTypedTime)
  .pipe(z.string('Enter a time like 8:15 AM.'));
