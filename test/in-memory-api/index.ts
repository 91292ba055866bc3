import { serviceRoutes, type Config } from '@earlybell/domain/contract/service';
import { toInstant } from '@earlybell/domain/instant';
import { apiClient } from '../support/api-client';
import { accountHandlers } from './accounts';
import { assignmentHandlers } from './assignments';
import { dispatchHandlers } from './dispatch';
import { factories } from './factories';
import { jobHandlers } from './jobs';
import type { Records } from './records';
import { fetchFrom, handle } from './router';

/**
 * A stand-in for the server, for screen tests. It leaves out paging, search, multi-day jobs,
 * weekdays off, alerts and limits on guessing. `contract.test.ts` holds it to the server's answers.
 */
export function createInMemoryApi(now = () => toInstant(Date.now())) {
  const records: Records = {
    now,
    people: [],
    schools: [],
    jobs: [],
    sessions: new Map(),
    mails: [],
    deletionRequests: [],
  };
  const config: Config = {
    dispatch: { phone: '+13125550100', email: 'dispatch@example.org' },
    subjects: ['Math', 'Science', 'English'],
    grades: ['Grade 6', 'Grade 7', 'Grade 8'],
    channels: { push: true, sms: true, email: true },
  };
  const send: typeof fetch = (address, request) => fetchFrom(records, handlers)(address, request);
  const add = factories(records, send);
  const handlers = [
    handle(serviceRoutes.health, () => ({ status: 'ok' as const })),
    handle(serviceRoutes.config, () => config),
    ...accountHandlers(records),
    ...jobHandlers(records),
    ...assignmentHandlers(records),
    ...dispatchHandlers(records, add),
  ];

  return {
    ...records,
    ...add,
    config,
    fetch: send,
    anyone: apiClient('', undefined, send),
  };
}
