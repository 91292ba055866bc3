// One-click unsubscribe, after RFC 8058. Mail scanners follow links, so only a POST changes anything.
import { id } from '@earlybell/domain/contract/fields';
import { eq, sql, type SQL } from 'drizzle-orm';
import { Router, type Response } from 'express';
import type { Context } from '../context';
import { preferences } from '../db/schema';
import { page, safe, styles } from './wording/html';
import { UNSUBSCRIBE_PATH } from './wording/mail';

const stillSent = 'You will still get an email when dispatch changes one of your assignments.';

const question = page(
  'Stop job alerts by email?',
  safe`<p>${stillSent}</p>
<form method="post"><p><button style="${styles.button}">Stop email alerts</button></p></form>`,
);

const done = page(
  'Email alerts are off',
  safe`<p>${stillSent} To hear of new jobs by email again, open Settings in Earlybell.</p>`,
);

const unknownLink = page(
  'This link no longer works',
  safe`<p>To choose how you hear of new jobs, open Settings in Earlybell.</p>`,
);

const ownerOf = (token: string): SQL =>
  id.safeParse(token).success ? eq(preferences.unsubscribeToken, token) : sql`false`;

function answer(response: Response, found: boolean, html: string): void {
  response
    .status(found ? 200 : 404)
    .set('Cache-Control', 'no-store')
    .send(found ? html : unknownLink);
}

export function unsubscribePages({ db }: Context): Router {
  return Router()
    .get(`${UNSUBSCRIBE_PATH}/:token`, async ({ params }, response) => {
      answer(response, (await db.$count(preferences, ownerOf(params.token))) > 0, question);
    })
    .post(`${UNSUBSCRIBE_PATH}/:token`, async ({ params }, response) => {
      const { rowCount } = await db
        .update(preferences)
        .set({ alertEmail: false })
        .where(ownerOf(params.token));
      answer(response, rowCount === 1, done);
    });
}
