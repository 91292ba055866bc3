import { beforeEach, expect, test, vi } from 'vitest';
import { readPunches } from './stored-punches';

const disk = vi.hoisted(() => new Map<string, string>());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...disk.keys()],
    getItem: async (key: string) => disk.get(key) ?? null,
  },
}));

// Byte for byte what version 1 wrote. Phones hold it across updates, so it must always open.
const VERSION_1 =
  '{"version":1,"personId":"ana","punch":{"id":"p1","jobId":"j1","type":"in","at":"2027-03-08T13:55:00.000Z","lat":41.85,"lng":-87.85},"job":{"date":"2027-03-08","school":{"name":"Lakeview Middle School","timeZone":"America/Chicago"}},"refusal":null}';

beforeEach(() => {
  disk.clear();
  disk.set('earlybell.punch.ana.p1', VERSION_1);
});

test('a queue stored by version 1 opens, for its own account only', async () => {
  expect(await readPunches('ana')).toMatchObject([
    {
      punch: { id: 'p1', jobId: 'j1', type: 'in', at: '2027-03-08T13:55:00.000Z', lat: 41.85 },
      refusal: null,
    },
  ]);
  expect(await readPunches('sam')).toEqual([]);
});

test('a damaged record, or one of an unknown version, does not hide the others', async () => {
  disk.set('earlybell.punch.ana.p2', '{"version":1,"pers');
  disk.set('earlybell.punch.ana.p3', '{"version":99}');
  expect(await readPunches('ana')).toHaveLength(1);
});
