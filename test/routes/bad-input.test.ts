import { failure } from '@earlybell/domain/contract/shapes';
import { limits } from '@earlybell/domain/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { guessCounts } from '../../server/db/schema';
import { endpoints } from '../../server/endpoints';
import { serverPerFile } from '../support/server-per-file';
import { foundAgency } from './agency';
import { fieldsOf, oddField, withField, wrongField } from './corruptions';
import { send, type Example } from './example';
import { table } from './table';

// For a longer search: FUZZ_SEED=2 FUZZ_DEPTH=10 npx vitest run bad-input
const seed = Number(process.env.FUZZ_SEED ?? 1);
const depth = Number(process.env.FUZZ_DEPTH ?? 1);

const server = serverPerFile();

const brokenBodies = [
  ['{"notes":', 400],
  ['null', 400],
  ['[]', 400],
  ['\0', 400],
  [`${'['.repeat(40_000)}${']'.repeat(40_000)}`, 400],
  [`{"notes":"${'x'.repeat(limits.jsonBytes)}"}`, 413],
] as const;

for (const { route: contract } of endpoints) {
  const parts = (['params', 'query', 'body'] as const).filter((part) => contract[part]);
  const row = table.find(({ route }) => route === `${contract.method} ${contract.path}`);
  if (!row || parts.length === 0) continue;

  test(`${row.route} refuses bad input, and says why`, { timeout: 60_000 * depth }, async () => {
    const agency = await foundAgency(server);
    const { token } = row.refused.ana ? agency.dispatcher : agency.ana;
    const call = (example: Example) => send(agency, row.route, example, token);
    const valid = await row.example(agency);
    const tries = (perField: number) => ({
      seed,
      numRuns: fieldsOf(valid).length * perField * depth,
      endOnFailure: true,
    });

    for (const part of parts) {
      const schema = contract[part];
      const fields = schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
      for (const field of fields) expect(valid, 'the example').toHaveProperty([part, field]);
    }

    const before = await agency.dump();
    const namesTheField = fc.asyncProperty(wrongField(valid), async (field) => {
      expect(await call(withField(valid, field))).toMatchObject({
        status: 400,
        body: { error: 'invalid', fields: { [field.path[1]!]: expect.any(String) } },
      });
    });
    await fc.assert(namesTheField, tries(6));
    for (const [body, status] of contract.body instanceof z.ZodObject ? brokenBodies : []) {
      expect(await call({ ...valid, body: Buffer.from(body) })).toMatchObject({
        status,
        body: { message: expect.stringMatching(/body/) },
      });
    }
    expect(await agency.dump()).toBe(before);

    const neverBreaks = fc.asyncProperty(oddField(valid), async (field) => {
      const { status, body } = await call(withField(valid, field));
      expect(status).toBeLessThan(500);
      if (status >= 400) expect(body).toEqual(failure.parse(body));
      // A limit on guessing would shield the route from the rest of the search.
      if (status === 429) await server.db.delete(guessCounts);
    });
    // Reading a file takes a process of its own.
    await fc.assert(neverBreaks, tries(valid.body instanceof Uint8Array ? 1 : 3));
  });
}
