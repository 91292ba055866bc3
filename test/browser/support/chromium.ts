// What the browser tests and the benchmark share.
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on the PATH; install it, or set CHROMIUM_PATH.');
  return path;
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'America/Chicago',
  locale: 'en-US',
};
