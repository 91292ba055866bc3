import { promisify } from 'node:util';
import { fileBytes } from '@earlybell/domain/contract/fields';
import { parseInput } from '@earlybell/domain/contract/parse-input';
import type { Access, Route } from '@earlybell/domain/contract/route';
import { csvFile } from '@earlybell/domain/contract/shapes';
import { limits } from '@earlybell/domain/limits';
import { notFound, Refusal } from '@earlybell/domain/refusal';
import express, { Router, type Request, type Response } from 'express';
import { findCaller, type Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { JsonText } from '../db/json';
import type { CsvDownload, Endpoint } from './endpoint';
import { sendCsv } from './send-csv';

const verbs = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const;

// The route says what its body is, so the declared content type is not consulted.
const readJson = promisify(express.json({ limit: limits.jsonBytes, type: () => true }));
const readFile = promisify(express.raw({ limit: limits.fileBytes, type: () => true }));

async function admit(
  context: Context,
  access: Access,
  request: Request,
): Promise<Caller | undefined> {
  if (access === 'anyone') return undefined;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && (await findCaller(context, token));
  if (!caller) throw new Refusal(401, 'no_session', 'Sign in to continue.');
  if (access !== 'signedIn' && access !== caller.role) {
    throw new Refusal(403, 'wrong_role', `Only a ${access} can do that.`);
  }
  return caller;
}

async function readInput(route: Route, request: Request, response: Response): Promise<object> {
  if (route.body) await (route.body === fileBytes ? readFile : readJson)(request, response);
  return {
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
}

async function send(route: Route, answer: unknown, response: Response): Promise<void> {
  if (route.answer === csvFile) {
    await sendCsv(answer as CsvDownload, response);
  } else if (answer instanceof JsonText) {
    response.type('json').send(Buffer.from(answer.text));
  } else if (route.answer) {
    response.json(answer);
  } else {
    response.status(204).end();
  }
}

export function apiRouter(context: Context, endpoints: readonly Endpoint[]): Router {
  const router = Router();
  for (const { route, answer } of endpoints) {
    router[verbs[route.method]](route.path, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      const caller = await admit(context, route.access, request);
      const input = await readInput(route, request, response);
      await send(
        route,
        await answer({ ...input, context, caller, address: request.ip ?? '' }),
        response,
      );
    });
  }
  return router.use(() => {
    throw notFound('route');
  });
}
