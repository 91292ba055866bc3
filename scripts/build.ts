import { build } from 'esbuild';
import { runExpo } from './expo';

await build({
  entryPoints: ['server/main.ts'],
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  // Unlike the other packages, this one is TypeScript and has to be bundled in.
  alias: { '@earlybell/domain': './domain' },
  logLevel: 'info',
});

// The web app calls the server that serves it, so a phone build's address must stay out: also the
// one in `.env`, and any that Metro's cache kept from an earlier run.
await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web', '--clear'], {
  env: { EXPO_PUBLIC_SERVER_URL: '' },
});
