import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** One server for a test file. Each test finds it empty, at 6:00 on `TODAY`. */
export function serverPerFile(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  beforeEach(async ({ onTestFailed }) => {
    await server.reset();
    onTestFailed(() => server.errorLogs().forEach((line) => console.error(line)));
  });
  afterAll(() => server.stop());
  return server;
}
