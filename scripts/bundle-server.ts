import { build } from 'esbuild';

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
}
