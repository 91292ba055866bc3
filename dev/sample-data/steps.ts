import { parseInput } from '@earlybell/domain/contract/parse-input';
import type { Answer, Route, RouteInput } from '@earlybell/domain/contract/route';
import type { Instant } from '@earlybell/domain/instant';
import type { Context } from '../../server/context';
import { endpoints } from '../../server/endpoints';
import { dispatcher, type SamplePerson } from './people';

type AnyInput = { params?: unknown; query?: unknown; body?: unknown };

/** Runs the server's own handler for a route, as this person. */
export function act<R extends Route>(
  context: Context,
  who: SamplePerson,
  route: R,
  input: RouteInput<R>,
): Promise<Answer<R>>;
export function act(
  context: Context,
  who: SamplePerson,
  route: Route,
  input: AnyInput,
): Promise<unknown> {
  const endpoint = endpoints.find((each) => each.route === route);
  if (!endpoint) throw new Error(`The server has no ${route.method} ${route.path}.`);
  const parsed = {
    params: route.params && parseInput(route.params, input.params),
    query: route.query && parseInput(route.query, input.query),
    body: route.body && parseInput(route.body, input.body),
  };
  const role = who === dispatcher ? 'dispatcher' : 'substitute';
  return endpoint.answer({
    ...parsed,
    context,
    address: '',
    caller: { id: who.id, role, sessionHash: '' },
  });
}

/** Something that happens at the sample agency. It runs with the clock stopped at its time. */
export interface Step {
  at: Instant;
  run(context: Context): Promise<unknown>;
}

export const step = <R extends Route>(
  at: Instant,
  who: SamplePerson,
  route: R,
  input: RouteInput<R>,
): Step => ({ at, run: (context) => act(context, who, route, input) });
