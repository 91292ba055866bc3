import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  erase(): Promise<void>;
}

/** A value on the phone's disk. */
export function storedValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const key = `earlybell.${name}`;
  return {
    read: async () => {
      const json = await AsyncStorage.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    erase: () => AsyncStorage.removeItem(key),
  };
}
