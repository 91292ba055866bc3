import { bundleServer } from './bundle-server';
import { runExpo } from './expo';

await bundleServer(['server/main.ts', 'server/add-dispatcher.ts'], 'dist/server');

// Without `--clear`, Metro's cache keeps the settings of an earlier build.
await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web', '--clear']);
