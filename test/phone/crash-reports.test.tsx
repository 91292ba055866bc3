import Bugsnag from '@bugsnag/expo';
import { startCrashReports } from '@/utils/crash-reports';
import { api, fillIn, openApp, pass, tap } from './support/phone';

const mockExtra: Record<string, unknown> = {};

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    scheme: 'earlybell',
    get extra() {
      return mockExtra;
    },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

// Bugsnag writes a crash to disk before the app goes down, and sends it from there.
jest.mock('expo-file-system', () => {
  const files = new Map<string, string>();
  class File {
    name: string;
    constructor(...path: string[]) {
      this.name = path.join('/').split('/').at(-1)!;
    }
    write = (text: string) => files.set(this.name, text);
    text = () => files.get(this.name);
    delete = () => files.delete(this.name);
  }
  class Directory extends File {
    exists = true;
    list = () =>
      [...files.keys()].filter((name) => name.includes(this.name)).map((name) => new File(name));
  }
  return { File, Directory, Paths: { cache: { uri: 'cache' } } };
});

test('a build with no key never starts Bugsnag', async () => {
  await openApp('/');
  expect(Bugsnag.isStarted()).toBe(false);
});

test('with a key, failed calls and crashes are reported with the employee’s id and nothing personal', async () => {
  const ana = api.addSubstitute();
  const reports: string[] = [];
  let serverIsDown = true;
  jest.mocked(fetch).mockImplementation(async (url, request) => {
    if (String(url).includes('bugsnag')) {
      reports.push(String(request?.body));
      return new Response('OK');
    }
    if (!serverIsDown) return api.fetch(url, request);
    return Response.json({ error: 'internal', message: 'Try again.' }, { status: 500 });
  });
  mockExtra.bugsnag = { apiKey: 'a'.repeat(32) };
  ErrorUtils.setGlobalHandler(() => undefined);
  startCrashReports();

  await openApp('/');
  await fillIn({ Email: ana.email, Password: ana.password });
  await tap('Sign in');
  serverIsDown = false;
  await tap('Retry');
  const quoted = [ana.email, ana.token, '(312) 555-0142', '41.8512', '87.8534'];
  ErrorUtils.getGlobalHandler()(new TypeError(`Broke on ${quoted.join(' and ')}`), true);
  await pass(1_000);

  const events = reports.map((report) => JSON.parse(report).events[0]);
  const anonymous = { request: { clientIp: '[REDACTED]' }, breadcrumbs: [] };
  expect(events).toMatchObject([
    { ...anonymous, exceptions: [{ message: 'POST /signin: 500 internal' }], unhandled: false },
    { ...anonymous, exceptions: [{ errorClass: 'TypeError' }], unhandled: true },
  ]);
  expect(events.map(({ user }) => user)).toEqual([{}, { id: ana.id }]);
  for (const secret of [...quoted, ana.password]) expect(reports.join()).not.toContain(secret);
});
