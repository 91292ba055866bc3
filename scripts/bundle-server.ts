import { rm, symlink } from 'node:fs/promises';
import { build } from 'esbuild';

/** `outdir` is a folder in dist/. */
export async function bundleServer(entryPoints: string[], outdir: string): Promise<void> {
  await build({
    entryPoints: [...entryPoints, 'server/imports/file-reader.ts'],
    entryNames: '[name]',
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    // Unlike the other packages, this one is TypeScript and has to be bundled in.
    alias: { '@earlybell/domain': './domain' },
  });
  // npm keeps a package under server/ when the app's tools need another version of it.
  await rm('dist/node_modules', { force: true });
  await symlink('../server/node_modules', 'dist/node_modules', 'junction');
}
