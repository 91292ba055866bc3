import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { COPY_LIFE_MS, trimCopy } from './trim-copy';

const NOW = 2 * COPY_LIFE_MS;

function saveAndRestore(entries: { key: string[]; data: unknown; age?: number }[]) {
  const client = new QueryClient();
  for (const { key, data, age = 0 } of entries)
    client.setQueryData(key, data, { updatedAt: NOW - age });
  const json = JSON.stringify(
    trimCopy({ timestamp: NOW, buster: '', clientState: dehydrate(client) }),
  );
  const restored = new QueryClient();
  hydrate(restored, JSON.parse(json).clientState);
  return { bytes: Buffer.byteLength(json), read: (...key: string[]) => restored.getQueryData(key) };
}

test('the copy stays readable on Android, and gives up old jobs before any assignment', () => {
  const jobs = Array.from({ length: 80 }, (_, age) => ({
    key: ['jobs', String(age)],
    data: '€'.repeat(20_000),
    age,
  }));
  const upcoming = 'a'.repeat(500_000);
  const { bytes, read } = saveAndRestore([
    ...jobs,
    { key: ['assignments'], data: upcoming, age: 1000 },
  ]);
  expect(bytes).toBeLessThan(2_000_000);
  expect(read('assignments')).toBe(upcoming);
  expect(read('jobs', '0')).toBeDefined();
  expect(read('jobs', '79')).toBeUndefined();
});

test('an answer is kept for 30 days, however often the copy is saved', () => {
  const { read } = saveAndRestore([
    { key: ['recent'], data: 1, age: COPY_LIFE_MS - 1 },
    { key: ['old'], data: 1, age: COPY_LIFE_MS },
  ]);
  expect([read('recent'), read('old')]).toEqual([1, undefined]);
});

test('a long list keeps its first pages', () => {
  const pages = [1, 2, 3, 4, 5, 6];
  const { read } = saveAndRestore([{ key: ['jobs'], data: { pages, pageParams: pages } }]);
  expect(read('jobs')).toEqual({ pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] });
});
