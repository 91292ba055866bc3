// Registering and resetting a password through the API, with the code read from the real email.
import { randomUUID } from 'node:crypto';
import { is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { expect } from 'vitest';
import * as schema from '../../server/db/schema';
import { apiClient } from './api-client';
import { lastCode } from './last-code';
import type { TestAccount, TestServer } from './test-server';

export const applicant = {
  employeeId: '1002',
  lastName: 'Lee',
  email: 'lee@example.org',
  phone: '(312) 555-0142',
  password: randomUUID(),
};

export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

export const refusal = (status: number, error: string) => ({ status, body: { error } });

export const atOnce = <Answer>(count: number, call: (index: number) => Promise<Answer>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

export function accountSteps(server: TestServer) {
  return {
    /** Gives the body for `POST /verify`. */
    async startRegistration(fields: Record<string, string> = {}) {
      const sent = { ...applicant, ...fields };
      const { body } = await server.anyone.post('/register', sent);
      expect(body).toEqual({ registrationId: expect.any(String) });
      return { ...body, code: lastCode(server, sent.email.trim().toLowerCase()) };
    },

    /** Gives the body for `POST /password-resets/confirm`. */
    async startReset(email: string) {
      const before = server.mails.length;
      await server.anyone.post('/password-resets', { email });
      await expect.poll(() => server.mails.length).toBe(before + 1);
      return { email, code: lastCode(server, email), password: randomUUID() };
    },

    async signInAgain({ email, password }: TestAccount) {
      const { body } = await server.anyone.post('/signin', { email, password });
      return apiClient(server.url, body.token);
    },

    /** Every row of every table, as text. */
    async dump() {
      const tables = Object.values(schema).filter((entity) => is(entity, PgTable));
      return JSON.stringify(
        await Promise.all(tables.map((table) => server.db.select().from(table))),
      );
    },
  };
}
