import type { z } from 'zod';
import type { Role } from './shapes';

export type Access = 'anyone' | 'signedIn' | Role;

/** One call of the API. The server mounts it and the app calls it, both from this description. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with a `:name` for each of `params`. */
  path: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  /** JSON, unless it is `fileBytes`. */
  body?: z.ZodType;
  /** JSON, unless it is `csvFile`. A route without one answers 204. */
  answer?: z.ZodType;
}

export type Routes = Record<string, Route>;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in keyof R & Part]: z.input<R[P]> };

/** The same, once parsed. */
export type ParsedInput<R extends Route> = { [P in keyof R & Part]: z.output<R[P]> };

export type Answer<R extends Route> = R extends { answer: z.ZodType }
  ? z.output<R['answer']>
  : unknown;
