import { v4 } from 'uuid';

/** A page served over plain HTTP has no `crypto.randomUUID`, which expo-crypto relies on. */
export const newId = (): string => v4();
