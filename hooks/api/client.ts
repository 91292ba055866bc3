import type { Answer, Route, RouteInput } from '@earlybell/domain/contract/route';
import { csvFile, failure } from '@earlybell/domain/contract/shapes';
import { Refusal } from '@earlybell/domain/refusal';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { SERVER_URL } from '@/constants/server';
import { closeSession } from '@/hooks/auth/session';
import { store } from '@/store';
import { reportFailedCall } from '@/utils/crash-reports';
import { doubtConnection, serverAnswered } from './connectivity';

// zod would compile a busy schema with `eval`, which the web app's security policy forbids.
z.config({ jitless: true });

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 180_000;

/** No answer came from Earlybell: no network, a timeout, or someone else's page, as on guest Wi-Fi. */
class Unreachable extends Error {
  constructor(cause: unknown) {
    super('Could not reach Earlybell. Check your connection and try again.', { cause });
    this.name = 'Unreachable';
  }
}

interface AnyInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const entriesOf = (values: unknown): [string, string][] =>
  Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);

export const pathOf = (route: Route, { params }: AnyInput): string =>
  entriesOf(params).reduce(
    (path, [name, value]) => path.replace(`:${name}`, encodeURIComponent(value)),
    route.path,
  );

const currentToken = (): string | undefined => store.getState().session.current?.token;

/** Throws on anything that is not in the contract's shape. */
async function readAnswer(route: Route, response: Response): Promise<unknown> {
  if (!response.ok) {
    const { error, message, fields } = failure.parse(await response.json());
    throw new Refusal(response.status, error, message, fields);
  }
  if (route.answer === csvFile) {
    const fileName = /filename="?([^";]+)/.exec(
      response.headers.get('Content-Disposition') ?? '',
    )?.[1];
    return csvFile.parse({ fileName, text: await response.text() });
  }
  if (route.answer) return route.answer.parse(await response.json());
  if (response.status !== 204)
    throw new Error(`Expected no content, got status ${response.status}.`);
  return null;
}

async function exchange(route: Route, input: AnyInput, token?: string): Promise<unknown> {
  const file = input.body instanceof Uint8Array ? new Uint8Array(input.body) : undefined;
  const query = new URLSearchParams(entriesOf(input.query)).toString();
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(),
    file || route.answer === csvFile ? FILE_TIMEOUT_MS : TIMEOUT_MS,
  );
  try {
    const response = await fetch(
      `${SERVER_URL}/api${pathOf(route, input)}${query && `?${query}`}`,
      {
        method: route.method,
        headers: {
          'Content-Type': file ? 'application/octet-stream' : 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: file ?? JSON.stringify(input.body),
        signal: timeout.signal,
      },
    );
    return await readAnswer(route, response);
  } finally {
    clearTimeout(timer);
  }
}

/** Calls one route of the contract. It fails with a `Refusal` or `Unreachable`, and nothing else. */
export function callApi<R extends Route>(
  route: R,
  input: RouteInput<R>,
  token?: string,
): Promise<Answer<R>>;
export async function callApi(
  route: Route,
  input: AnyInput,
  token = route.access === 'anyone' ? undefined : currentToken(),
): Promise<unknown> {
  try {
    const answer = await exchange(route, input, token);
    serverAnswered();
    return answer;
  } catch (error) {
    if (!(error instanceof Refusal)) {
      if (onlineManager.isOnline()) reportFailedCall(route, 'no answer');
      doubtConnection();
      throw new Unreachable(error);
    }
    if (error.status >= 500) reportFailedCall(route, `${error.status} ${error.code}`);
    // A slow answer to the last person's call must not sign the next one out.
    if (error.status === 401 && token && token === currentToken()) await closeSession('expired');
    throw error;
  }
}
