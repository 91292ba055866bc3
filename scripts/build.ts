import { build } from 'esbuild';
import { runExpo } from './expo';

await build({
  entryPoints: ['server/main.ts', 'server/add-dispatcher.ts', 'server/imports/file-reader.ts'],
  entryNames: '[name]',
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  // Unlike the other packages, this one is TypeScript and has to be bundled in.
  alias: { '@earlybell/domain': './domain' },
  logLevel: 'info',
});

// Without `--clear`, Metro's cache keeps the settings of an earlier build.
await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web', '--clear']);
