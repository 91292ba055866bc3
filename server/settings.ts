import { DEFAULT_APP_ID } from '@earlybell/domain/app-links';
import { email } from '@earlybell/domain/contract/fields';
import { isDialable } from '@earlybell/domain/phone';
import { z } from 'zod';

const DEFAULT_SUBJECTS = [
  'Math',
  'Science',
  'English',
  'Reading',
  'History',
  'World Languages',
  'Art',
  'Music',
  'PE',
  'Special Ed',
  'General',
];
const DEFAULT_GRADES = [
  'Pre-K',
  'Kindergarten',
  ...Array.from({ length: 12 }, (_, index) => `Grade ${index + 1}`),
  'Mixed grades',
];

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });

const commaList = z
  .string()
  .transform((list) => list.split(',').map((name) => name.trim()))
  .pipe(z.array(z.string().min(1, 'must be names with commas between them')));

const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints like 14:6D:E9:…');

const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be addresses or ranges like loopback, 10.0.0.5 or 10.0.0.0/24',
);

const portError = 'must be a port number';
const phoneError = 'must be a phone number with its area code';
const senderError = 'must be a sender like Earlybell <jobs@example.org>';

const settingsSchema = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host:5432/earlybell'),
  PORT: z.coerce
    .number(portError)
    .int(portError)
    .min(0, portError)
    .max(65_535, portError)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: url(/^https?$/, 'https://jobs.example.org').transform((address) =>
    address.replace(/\/+$/, ''),
  ),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string(senderError).includes('@', senderError),
  SMS_URL: url(
    /^https?$/,
    'http://127.0.0.1:13013/cgi-bin/sendsms?username=u&password=p',
  ).optional(),
  DISPATCH_PHONE: z.string(phoneError).refine(isDialable, phoneError),
  DISPATCH_EMAIL: z
    .string('must be an email address')
    .refine((address) => email.safeParse(address).success, 'must be an email address'),
  SUBJECTS: commaList.default(DEFAULT_SUBJECTS),
  GRADES: commaList.default(DEFAULT_GRADES),
  TRUSTED_PROXIES: commaList.pipe(z.array(proxyAddress)).default(['loopback']),
  APP_ID: z.string().default(DEFAULT_APP_ID),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: commaList.pipe(z.array(fingerprint)).optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

function parse<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  // `NAME=` in a file means the same as leaving the line out.
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} ${message}.` : `${name} is not set. It ${message}.`;
  });
  throw new SettingsError(problems.join('\n'));
}

export const readSettings = (environment: Environment): Settings =>
  parse(settingsSchema, environment);

export const readDatabaseUrl = (environment: Environment): string =>
  parse(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
