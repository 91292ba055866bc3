import { afterAll, expect, test, vi } from 'vitest';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { localGateway } from './local-gateway';
import { startPushRelay } from './relay';

const relay = await startPushRelay();
afterAll(relay.stop);
const server = serverPerFile({ handedIn: { push: relay.sender } });
const desk = dispatchDesk(server);

// Only the system's tray is stood in for. test/phone/push.test.tsx covers the app's screens.
const tray = vi.fn(
  class {
    addEventListener = vi.fn();
  },
);
vi.stubGlobal('Notification', tray);
const { systemNotifier } = await import('../../hooks/push/system-notifier.web');

async function addWithPhone(token: string, subjects: string[]) {
  const person = await server.addSubstitute({ preferences: { subjects, alertEmail: false } });
  const gateway = localGateway(`http://127.0.0.1:${relay.port}`);
  gateway.onReceive(systemNotifier!.show);
  await gateway.register(token);
  await person.put('/push-token', { token });
  return person;
}

test('Acceptance check 5: Push alert', async () => {
  const { employeeId } = await addWithPhone('math-phone', ['Math']);
  await addWithPhone('art-phone', ['Art']);
  const { body: job } = await desk.post({ subject: 'Math' });

  await expect
    .poll(async () => (await desk.read(`/jobs/${job.id}/alerts`)).items)
    .toMatchObject([{ employeeId, channel: 'push', status: 'sent' }]);
  await expect
    .poll(() => tray.mock.calls)
    .toMatchObject([
      [
        'New job: Math at Lakeview Middle School',
        { body: 'Tue, Mar 9 · 8:00 AM – 3:00 PM · 2.0 mi' },
      ],
    ]);
});
