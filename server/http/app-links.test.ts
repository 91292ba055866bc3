import { describe, expect, test } from 'vitest';
import { serverPerFile } from '../../test/support/server-per-file';
import { readSettings } from '../settings';

const FINGERPRINT = Array(32).fill('AB').join(':');
const APPLE_FILE = '/.well-known/apple-app-site-association';
const ANDROID_FILE = '/.well-known/assetlinks.json';

describe('with the phone apps named in the settings', () => {
  const server = serverPerFile({
    settings: {
      APP_ID: 'org.example.jobs',
      APPLE_TEAM_ID: 'A1B2C3D4E5',
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    },
  });

  test('iOS is told to open jobs and assignments in the app', async () => {
    const response = await fetch(server.url + APPLE_FILE);
    expect(response.headers.get('Content-Type')).toContain('application/json');
    expect((await response.json()).applinks.details).toEqual([
      {
        appIDs: ['A1B2C3D4E5.org.example.jobs'],
        components: [{ '/': '/jobs*' }, { '/': '/assignments*' }],
      },
    ]);
  });

  test('Android is told which signed app may open links', async () => {
    const [statement] = await (await fetch(server.url + ANDROID_FILE)).json();
    expect(statement.target).toEqual({
      namespace: 'android_app',
      package_name: 'org.example.jobs',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});

describe('with no phone apps', () => {
  const server = serverPerFile();

  test.each([APPLE_FILE, ANDROID_FILE])('%s is not there', async (file) => {
    expect((await fetch(server.url + file)).status).toBe(404);
  });
});

test.each(['APPLE_TEAM_ID', 'ANDROID_CERT_FINGERPRINTS'])('a mistyped %s is named', (name) => {
  expect(() => readSettings({ [name]: 'AB:CD' })).toThrow(`${name} must be`);
});
