import { expect, test } from 'vitest';
import { serverPerFile } from '../../test/support/server-per-file';

const server = serverPerFile({ handedIn: { push: undefined } });

test('health answers while the database does', async () => {
  expect(await server.anyone.get('/health')).toMatchObject({ status: 200 });
});

test('config gives the dispatch contact, the subjects and the channels that are set up', async () => {
  expect((await server.anyone.get('/config')).body).toEqual({
    dispatch: { phone: '+13125550100', email: 'dispatch@example.org' },
    subjects: expect.arrayContaining(['Math', 'Science']),
    grades: expect.arrayContaining(['Kindergarten', 'Grade 12']),
    channels: { push: false, sms: true, email: true },
  });
});

test('an unknown route fails in the shape of every other failure', async () => {
  expect(await server.anyone.get('/nothing')).toMatchObject({
    status: 404,
    body: { error: 'not_found', message: expect.any(String) },
  });
});
