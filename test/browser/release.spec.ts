// What `npm run build` and `npm run bundle-phones` leave in dist/, and how the web app is served.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { dispatcher, emailOf, PASSWORD, substitutes } from '../../dev/sample-data/people';
import { sampleSchools } from '../../dev/sample-data/schools';
import { chicagoTime } from '../support/chicago';
import { tap, text } from './support/actions';
import { expect, test } from './support/fixtures';

const signsOfDevCode = [
  PASSWORD,
  emailOf(dispatcher),
  emailOf(substitutes.ana),
  substitutes.hannah.lastName,
  ...Object.values(sampleSchools).map(({ name }) => name),
  '"/inbox"',
  'smtp-server',
  'localGateway',
  'createInMemoryApi',
  // esbuild names each file that it takes in.
  ...['dev', 'test', 'bench'].map((folder) => `// ${folder}/`),
];

const builds = {
  server: 'dist/server',
  web: 'dist/web',
  iOS: 'dist/phones/_expo/static/js/ios',
  Android: 'dist/phones/_expo/static/js/android',
};

for (const [name, folder] of Object.entries(builds)) {
  test(`the ${name} build holds no dev login or stand-in`, () => {
    const unbundled = folder.startsWith('dist/phones') && !existsSync('dist/phones');
    test.skip(unbundled, 'Run `npm run bundle-phones` first.');
    const code = readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.(m?js|html|json|map)$/.test(file))
      .map((file) => readFileSync(join(folder, file), 'utf8'))
      .join();
    const signOfOurCode = '/signin';
    const found = [signOfOurCode, ...signsOfDevCode].filter((sign) => code.includes(sign));
    expect(found).toEqual([signOfOurCode]);
  });
}

test('the built server loads the same packages as its source', () => {
  const { dependencies } = JSON.parse(readFileSync('server/package.json', 'utf8'));
  const packages = Object.keys(dependencies).filter((name) => !name.startsWith('@earlybell'));
  const foundFrom = (file: string) =>
    packages.map((name) => createRequire(resolve(file)).resolve(name));
  expect(foundFrom('dist/server/main.mjs')).toEqual(foundFrom('server/main.ts'));
});

test('the page is checked at each visit, and its script is compressed and kept', async ({
  server,
}) => {
  const page = await fetch(`${server.url}/jobs`);
  expect(page.headers.get('Cache-Control')).toMatch(/max-age=0|no-cache/);
  expect(page.headers.get('Content-Security-Policy')).toMatch(/^default-src 'self';/);
  expect(page.headers.get('Content-Security-Policy')).not.toContain('script-src');

  const [, path] = /<script src="([^"]+)"/.exec(await page.text())!;
  const script = await fetch(server.url + path);
  await script.body?.cancel();
  expect(script.headers.get('Content-Encoding')).toMatch(/gzip|br/);
  expect(script.headers.get('Cache-Control')).toContain('immutable');
  expect((await fetch(`${server.url}/_expo/an-earlier-build.js`)).status).toBe(404);
});

test('a punch works under the security policy and on plain HTTP, and markup stays text', async ({
  server,
  open,
  setTime,
}) => {
  const markup = '<img src=x onerror=alert(1)>';
  const ana = await server.addSubstitute();
  const school = await server.addSchool({ name: `${markup} School` });
  const job = await server.addAssignment(ana, { school, notes: `${markup} notes` });
  await setTime(chicagoTime('08:00'));
  const page = await open('/api/health', ana);
  const violations: string[] = [];
  await page.exposeFunction('noteViolation', (blocked: string) => violations.push(blocked));
  await page.addInitScript(`
    addEventListener('securitypolicyviolation', (event) => noteViolation(event.blockedURI));
    delete Crypto.prototype.randomUUID;`);

  await page.goto(`/assignments/${job.id}`);
  await expect(text(page, school.name)).toBeVisible();
  await expect(text(page, job.notes)).toBeVisible();
  await tap(page, 'Punch In');
  await expect(text(page, /^Sent$/)).toBeVisible();
  expect(violations).toEqual([]);
});
