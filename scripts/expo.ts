import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

type ExpoOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

/** Runs Expo's CLI so that it needs no internet, Expo account or display. */
export const spawnExpo = (args: string[], options: ExpoOptions = {}): ChildProcess =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    stdio: 'inherit',
    ...options,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      ...options.env,
    },
  });

export async function runExpo(args: string[]): Promise<void> {
  const [code] = await once(spawnExpo(args), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
