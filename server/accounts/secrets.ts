// Passwords and codes. The library's defaults are Argon2id with OWASP's costs.
import { randomUUID } from 'node:crypto';
import { hash, hashSync, verify } from '@node-rs/argon2';

const decoyHash = hashSync(randomUUID());

// Keyboards differ in whether "ñ" is one character or two.
export const hashSecret = (secret: string): Promise<string> => hash(secret.normalize());

/** Takes as long with no hash as with one, so that the time does not tell who has an account. */
export const matchesSecret = (
  stored: string | null | undefined,
  secret: string,
): Promise<boolean> => verify(stored ?? decoyHash, secret.normalize());
