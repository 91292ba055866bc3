import type { z } from 'zod';
import { Refusal } from '../refusal';

/** Parses one part of a request, or refuses it with the first problem of each field. */
export function parseInput<Parsed>(schema: z.ZodType<Parsed>, input: unknown): Parsed {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues)
    fields[String(path[0] ?? 'body')] ??= message;
  const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  throw new Refusal(400, 'invalid', summary.join(' '), fields);
}
