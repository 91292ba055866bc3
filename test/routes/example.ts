import type { Agency } from './agency';

/** A call that succeeds, with every field that its route takes. */
export interface Example {
  /** Where the route is mounted, if not under `/api`. */
  under?: string;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** Bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
}

/** By method and path, as in `GET /jobs/:id`. */
export type Examples = Record<string, (agency: Agency) => Example | Promise<Example>>;

export const page = { cursor: '', limit: 5 };

export const bare = () => ({});

// `encodeURIComponent` throws at half of a surrogate pair.
const inPath = (value: unknown) => encodeURIComponent(Buffer.from(String(value)).toString());

export async function send(
  { server }: Agency,
  route: string,
  { under = '/api', params = {}, query = {}, body }: Example,
  token?: string,
) {
  const [method, pattern] = route.split(' ');
  const path = pattern!.replace(/(?::|\{\*)(\w+)\}?/g, (_part, name) => inPath(params[name]));
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, values = []]) =>
      [values].flat().map((value) => [name, String(value)]),
    ),
  );
  const response = await fetch(`${server.url}${under}${path}?${search}`, {
    method,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: body instanceof Uint8Array ? Buffer.from(body) : JSON.stringify(body),
  });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}
