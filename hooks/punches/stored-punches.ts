// The punch queue on disk. Each punch has a key of its own, so no write can erase another punch,
// not even one from a second browser tab.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

// Phones hold punches in this format across updates. Add a version beside it; never change it.
const version1 = z.object({
  version: z.literal(1),
  personId: z.string(),
  punch: z.object({
    id: z.string(),
    jobId: z.string(),
    type: z.enum(['in', 'out']),
    at: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  }),
  /** Enough to describe a refused punch when its assignment is gone. */
  job: z.object({
    date: z.string(),
    school: z.object({ name: z.string(), timeZone: z.string() }),
  }),
  /** Why the server refused it. Such a punch is only shown, and not sent again. */
  refusal: z.string().nullable(),
});

export type StoredPunch = Omit<z.output<typeof version1>, 'version'>;

const prefixOf = (personId: string): string => `earlybell.punch.${personId}.`;

const keyOf = ({ personId, punch }: StoredPunch): string => prefixOf(personId) + punch.id;

export const writePunch = (stored: StoredPunch): Promise<void> =>
  AsyncStorage.setItem(keyOf(stored), JSON.stringify(version1.parse({ ...stored, version: 1 })));

export const erasePunch = (stored: StoredPunch): Promise<void> =>
  AsyncStorage.removeItem(keyOf(stored));

const readPunch = async (key: string): Promise<StoredPunch> =>
  version1.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'));

/** A record that cannot be read stays on disk, and does not hold up the rest. */
export async function readPunches(personId: string): Promise<StoredPunch[]> {
  const keys = await AsyncStorage.getAllKeys();
  const own = keys.filter((key) => key.startsWith(prefixOf(personId)));
  return (await Promise.all(own.map((key) => readPunch(key).catch(() => [])))).flat();
}
