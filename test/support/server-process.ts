// The real server as a process of its own, for tests that kill one. Its parent sets its clock.
import { createContext } from '../../server/context';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start-server';
import { chicagoTime } from './chicago';

let now = chicagoTime('06:00');
process.on('message', (instant) => {
  now = String(instant);
  process.send?.(now);
});
process.on('disconnect', () => process.exit());

const context = createContext(readSettings(process.env), { clock: { now: () => now } });
const { port } = await startServer(context);
process.send?.(`http://127.0.0.1:${port}`);
