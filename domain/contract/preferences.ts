import { z } from 'zod';
import { id, latitude, longitude, optionalShortText, shortText, wallTime } from './fields';
import type { Routes } from './route';
import { school } from './shapes';

export const distanceRange = { min: 1, max: 100 } as const;

const preferences = z.object({
  subjects: z.array(z.string()),
  maxDistanceMiles: z.number(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  homeLabel: z.string().nullable(),
  homeTimeZone: z.string().nullable(),
  alertPush: z.boolean(),
  alertSms: z.boolean(),
  alertEmail: z.boolean(),
  /** Monday is 1. */
  weekdaysOff: z.array(z.number()),
  /** On the home base's clock. They may run past midnight. */
  quietHours: z.object({ from: z.string(), until: z.string() }).nullable(),
  hiddenSchools: z.array(school.pick({ id: true, name: true, address: true })),
});
export type Preferences = z.output<typeof preferences>;

const distanceError = `Choose whole miles from ${distanceRange.min} to ${distanceRange.max}.`;
const weekdayError = 'List weekdays from 1, Monday, to 7, Sunday.';
const onOrOff = z.boolean('Use true or false.');

export const preferenceFields = z.object({
  subjects: z
    .array(shortText('Name each subject.'), 'List the subjects, or none for all.')
    .max(100, 'Choose at most 100 subjects.'),
  maxDistanceMiles: z
    .int(distanceError)
    .min(distanceRange.min, distanceError)
    .max(distanceRange.max, distanceError),
  homeLat: latitude.nullable(),
  homeLng: longitude.nullable(),
  homeLabel: optionalShortText.nullish(),
  alertPush: onOrOff,
  alertSms: onOrOff,
  alertEmail: onOrOff,
  weekdaysOff: z
    .array(z.int(weekdayError).min(1, weekdayError).max(7, weekdayError), weekdayError)
    .max(7, weekdayError)
    .optional(),
  quietHours: z
    .object({ from: wallTime, until: wallTime }, 'Give quiet hours a start and an end.')
    .refine(({ from, until }) => from !== until, 'Choose an end that differs from the start.')
    .nullish(),
  hiddenSchoolIds: z.array(id, 'List the ids of the schools to hide.').optional(),
});

export type PreferenceChanges = Partial<z.output<typeof preferenceFields>>;

const hasWholeHome = ({ homeLat, homeLng }: PreferenceChanges): boolean =>
  typeof homeLat === typeof homeLng;
const halfHome = { path: ['homeLng'], error: 'Give a latitude and a longitude, or neither.' };

const ownPreferences = { path: '/preferences', access: 'signedIn', answer: preferences } as const;

export const preferenceRoutes = {
  read: { ...ownPreferences, method: 'GET' },
  save: { ...ownPreferences, method: 'PUT', body: preferenceFields.refine(hasWholeHome, halfHome) },
  change: {
    ...ownPreferences,
    method: 'PATCH',
    body: preferenceFields.partial().refine(hasWholeHome, halfHome),
  },
} satisfies Routes;
