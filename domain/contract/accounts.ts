import { z } from 'zod';
import { email, id, optionalShortText, phone, shortText } from './fields';
import type { Routes } from './route';
import { employee } from './shapes';

export const CODE_DIGITS = 6;
export const CODE_LIFE_MINUTES = 10;

const newPassword = z
  .string('Choose a password.')
  .refine((password) => [...password].length >= 8, 'Use at least 8 characters.')
  .refine((password) => [...password].length <= 128, 'Use at most 128 characters.');

const codeError = `Enter the ${CODE_DIGITS} digits from the email.`;
const code = z.string(codeError).trim().length(CODE_DIGITS, codeError).regex(/^\d+$/, codeError);

export const registrationBody = z.object({
  employeeId: shortText('Enter your employee ID.'),
  lastName: shortText('Enter your last name.'),
  email,
  phone,
  password: newPassword,
});
export type RegistrationBody = z.output<typeof registrationBody>;

export const verificationBody = z.object({ registrationId: id, code });
export type VerificationBody = z.output<typeof verificationBody>;

export const credentials = z.object({
  email,
  password: z.string('Enter your password.').min(1, 'Enter your password.'),
});
export type Credentials = z.output<typeof credentials>;

export const resetRequestBody = z.object({ email });

export const resetBody = z.object({ email, code, password: newPassword });
export type ResetBody = z.output<typeof resetBody>;

export const profileBody = z
  .object({ firstName: optionalShortText.transform((name) => name || null).nullable(), phone })
  .partial();
export type ProfileBody = z.output<typeof profileBody>;

const session = z.object({ token: z.string(), employee });
export type Session = z.output<typeof session>;

export const accountRoutes = {
  register: {
    method: 'POST',
    path: '/register',
    access: 'anyone',
    body: registrationBody,
    answer: z.object({ registrationId: z.string() }),
  },
  resendCode: {
    method: 'POST',
    path: '/register/resend',
    access: 'anyone',
    body: verificationBody.pick({ registrationId: true }),
  },
  verify: {
    method: 'POST',
    path: '/verify',
    access: 'anyone',
    body: verificationBody,
    answer: session,
  },
  signIn: { method: 'POST', path: '/signin', access: 'anyone', body: credentials, answer: session },
  requestReset: {
    method: 'POST',
    path: '/password-resets',
    access: 'anyone',
    body: resetRequestBody,
  },
  confirmReset: {
    method: 'POST',
    path: '/password-resets/confirm',
    access: 'anyone',
    body: resetBody,
  },
  me: { method: 'GET', path: '/me', access: 'signedIn', answer: employee },
  editProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    body: profileBody,
    answer: employee,
  },
  signOut: { method: 'POST', path: '/signout', access: 'signedIn' },
} satisfies Routes;
