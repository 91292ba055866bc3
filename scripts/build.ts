import { rm } from 'node:fs/promises';
import { bundleServer } from './bundle-server';
import { runExpo } from './expo';

// A chunk's name changes with its contents, so an earlier build's would stay.
await rm('dist/server', { recursive: true, force: true });
await bundleServer(['server/main.ts', 'server/add-dispatcher.ts'], 'dist/server');

// Without `--clear`, Metro's cache keeps the settings of an earlier build.
await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web', '--clear']);
