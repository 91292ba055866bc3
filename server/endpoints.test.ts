import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { endpoints } from './endpoints';

const ROUTE_ROW = /^\| `([A-Z]+ \/\S*)` +\| ([a-z ]+?) +\|/gm;

test('docs/api.md has a row for each route, with its access, and for no other', () => {
  const rows = readFileSync('docs/api.md', 'utf8').matchAll(ROUTE_ROW);
  const documented = Array.from(rows, ([, route, access]) => `${route}: ${access}`);
  const mounted = endpoints.map(
    ({ route: { method, path, access } }) =>
      `${method} ${path}: ${access === 'signedIn' ? 'signed in' : access}`,
  );
  expect(documented.sort()).toEqual(mounted.sort());
});
