import { setTimeout } from 'node:timers/promises';
import { spawnExpo } from '../../scripts/expo';

const RETRY_MS = 250;

async function fetchOnceUp(url: URL): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response;
    await setTimeout(RETRY_MS);
  }
}

/** Metro bundles on the first request, which would leave the first page blank for half a minute. */
async function warmWebBundle(port: number): Promise<void> {
  const home = new URL(`http://127.0.0.1:${port}/?platform=web`);
  const page = await (await fetchOnceUp(home)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (script) await (await fetchOnceUp(new URL(script, home))).arrayBuffer();
}

/** Starts Expo for the browser and for phones. It ends with this process, and ends it if it fails. */
export async function startMetro(port: number, env: Record<string, string>): Promise<void> {
  const expo = spawnExpo(['start', 'dev', '--port', String(port)], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => expo.kill());
  expo.once('exit', (code, signal) => {
    if (code === 0 || signal === 'SIGINT' || signal === 'SIGTERM') return;
    console.error('Expo stopped; see what it printed above, then run `npm run dev` again.');
    process.exit(1);
  });

  // Its greeting names its own port, where the app would find no API. Its later logs are wanted.
  expo.stdout?.resume();
  await warmWebBundle(port);
  expo.stdout?.pipe(process.stdout);
}
