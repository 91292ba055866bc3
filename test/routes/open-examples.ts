import { preferences } from '../../server/db/schema';
import { applicant } from '../support/account-steps';
import type { Agency } from './agency';
import { bare, type Examples } from './example';

async function registration({ server, startRegistration }: Agency) {
  await server.addRosterEntry({ employeeId: applicant.employeeId });
  return startRegistration();
}

async function unsubscribeLink({ server }: Agency) {
  const [params] = await server.db
    .select({ token: preferences.unsubscribeToken })
    .from(preferences);
  return { under: '', params };
}

export const forAnyone: Examples = {
  'GET /health': bare,
  'GET /config': bare,
  'POST /register': async ({ server }) => {
    await server.addRosterEntry({ employeeId: applicant.employeeId });
    return { body: applicant };
  },
  'POST /register/resend': async (agency) => ({
    body: { registrationId: (await registration(agency)).registrationId },
  }),
  'POST /verify': async (agency) => ({ body: await registration(agency) }),
  'POST /signin': ({ dispatcher: { email, password } }) => ({ body: { email, password } }),
  'POST /password-resets': () => ({ body: { email: applicant.email } }),
  'POST /password-resets/confirm': async ({ ana, startReset }) => ({
    body: await startReset(ana.email),
  }),

  'GET /api/unsubscribe/:token': unsubscribeLink,
  'POST /api/unsubscribe/:token': unsubscribeLink,
  'GET /apple-app-site-association': () => ({ under: '/.well-known' }),
  'GET /assetlinks.json': () => ({ under: '/.well-known' }),
  'GET /{*page}': () => ({ under: '', params: { page: 'jobs' } }),
};
