import type { Answer, ParsedInput, Route } from '@earlybell/domain/contract/route';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';

interface Circumstances {
  context: Context;
  /** The network address that the request came from. */
  address: string;
}

type Call<R extends Route> = Circumstances &
  ParsedInput<R> &
  (R['access'] extends 'anyone' ? unknown : { caller: Caller });

export interface Endpoint {
  route: Route;
  answer(call: Circumstances & { caller?: Caller }): Promise<unknown>;
}

/** Binds a route to its answer. The router has checked access and parsed the input by then. */
export const endpoint = <R extends Route>(
  route: R,
  answer: (call: Call<R>) => Promise<Answer<R>>,
): Endpoint => ({ route, answer });
