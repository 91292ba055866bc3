import { parseInput } from '@earlybell/domain/contract/parse-input';
import type { Answer, ParsedInput, Route } from '@earlybell/domain/contract/route';
import { notFound, Refusal } from '@earlybell/domain/refusal';
import type { Person, Records } from './records';

interface Session {
  me: Person;
  token: string;
}

export interface Handler {
  route: Route;
  answer(call: Partial<Session>): unknown;
}

export const handle = <R extends Route>(
  route: R,
  answer: (call: ParsedInput<R> & Session) => Answer<R>,
): Handler => ({ route, answer });

export const onePage = <Item>(items: Item[]) => ({ items, nextCursor: null });

const patternOf = ({ path }: Route) =>
  new RegExp(`^/api${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

function admit({ access }: Route, me: Person | undefined) {
  if (access === 'anyone') return;
  if (!me) throw new Refusal(401, 'no_session', 'Sign in to continue.');
  if (access !== 'signedIn' && access !== me.role) {
    throw new Refusal(403, 'wrong_role', `Only a ${access} can do that.`);
  }
}

function respond(records: Records, handlers: Handler[], url: URL, request: RequestInit) {
  const handler = handlers.find(
    ({ route }) =>
      route.method === (request.method ?? 'GET') && patternOf(route).test(url.pathname),
  );
  if (!handler) throw notFound('route');
  const { route } = handler;
  const token = new Headers(request.headers).get('Authorization')?.replace('Bearer ', '') ?? '';
  const me = records.sessions.get(token);
  admit(route, me);

  const input = {
    params: route.params && parseInput(route.params, patternOf(route).exec(url.pathname)?.groups),
    query: route.query && parseInput(route.query, Object.fromEntries(url.searchParams)),
    body: route.body && parseInput(route.body, JSON.parse(String(request.body ?? '{}'))),
  };
  const answer = handler.answer({ ...input, me, token });
  return route.answer
    ? Response.json(route.answer.parse(answer))
    : new Response(null, { status: 204 });
}

/** A `fetch` that the handlers answer, with no network in between. */
export const fetchFrom =
  (records: Records, handlers: Handler[]): typeof fetch =>
  async (address, request = {}) => {
    try {
      return respond(records, handlers, new URL(String(address), 'http://localhost'), request);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, message, fields } = error;
      return Response.json({ error: code, message, fields }, { status });
    }
  };
