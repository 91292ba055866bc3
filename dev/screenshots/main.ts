// `npm run screenshots`: the pictures in docs/images, from the built app and the sample agency.
import { accountRoutes } from '@earlybell/domain/contract/accounts';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { chromiumPath, PHONE } from '../../test/browser/support/chromium';
import { storedSession } from '../../test/browser/support/stored-session';
import { startTestServer } from '../../test/support/test-server';
import {
  dispatcher,
  emailOf,
  PASSWORD,
  substitutes,
  type SamplePerson,
} from '../sample-data/people';
import { sampleSchools, townTime } from '../sample-data/schools';
import { topUpSampleData } from '../sample-data/top-up';
import { pictureDispatcher, pictureSubstitute } from './scenes';

const WEDNESDAY = '2027-03-10';

const server = await startTestServer({ webFolder: 'dist/web' });
const browser = await chromium.launch({ executablePath: chromiumPath() });

/** Plays the agency's life up to that time, stops the clocks, and signs the person in. */
async function openAt(
  time: string,
  person: SamplePerson,
  device: BrowserContextOptions,
): Promise<Page> {
  server.clock.set(townTime(WEDNESDAY, time));
  await topUpSampleData(server.context);
  const { body } = await server.anyone.post('/signin', {
    email: emailOf(person),
    password: PASSWORD,
  });
  const { employee, token } = accountRoutes.signIn.answer.parse(body);
  const page = await browser.newPage({
    ...PHONE,
    ...device,
    baseURL: server.url,
    storageState: { cookies: [], origins: [storedSession(server.url, { ...employee, token })] },
  });
  await page.clock.setSystemTime(server.clock.now());
  return page;
}

try {
  const { lat: latitude, lng: longitude } = sampleSchools.northside;
  const atSchool = { permissions: ['geolocation'], geolocation: { latitude, longitude } };
  await pictureSubstitute(
    await openAt('07:41', substitutes.ana, atSchool),
    await browser.newPage(),
  );
  await pictureDispatcher(
    await openAt('08:07', dispatcher, { viewport: { width: 1440, height: 900 } }),
  );
} finally {
  await browser.close();
  await server.stop();
}
