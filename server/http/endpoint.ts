import type { Answer, ParsedInput, Route } from '@earlybell/domain/contract/route';
import type { CsvFile } from '@earlybell/domain/contract/shapes';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { JsonText } from '../db/json';

interface Circumstances {
  context: Context;
  /** The network address that the request came from. */
  address: string;
}

type Call<R extends Route> = Circumstances &
  ParsedInput<R> &
  (R['access'] extends 'anyone' ? unknown : { caller: Caller });

/** A file too long to hold in memory comes in pieces. */
export interface CsvDownload {
  fileName: string;
  text: string | AsyncIterable<string>;
}

type Reply<R extends Route> =
  Answer<R> extends CsvFile ? CsvDownload : Answer<R> | JsonText<Answer<R>>;

export interface Endpoint {
  route: Route;
  answer(call: Circumstances & { caller?: Caller }): Promise<unknown>;
}

/** Binds a route to its answer. The router has checked access and parsed the input by then. */
export const endpoint = <R extends Route>(
  route: R,
  answer: (call: Call<R>) => Promise<Reply<R>>,
): Endpoint => ({ route, answer });
