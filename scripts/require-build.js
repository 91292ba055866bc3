// Node loads this before a built command. It is JavaScript, since production has no TypeScript.
import { existsSync } from 'node:fs';

if (!existsSync('dist/server')) {
  console.error('Earlybell is not built yet; run `npm run build` first.');
  process.exit(1);
}
