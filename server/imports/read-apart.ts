// A file is read in a process of its own. The server keeps answering meanwhile, and a file that
// takes too much memory or time ends only that process.
import { fork } from 'node:child_process';
import { extname } from 'node:path';
import type { Columns, ImportKind } from '@earlybell/domain/contract/imports';
import { Refusal } from '@earlybell/domain/refusal';
import type { RowOf } from './reading/formats';
import type { FileContents } from './reading/read-file';
import { tooLarge } from './refusals';

export interface ReadRequest<Kind extends ImportKind = ImportKind> {
  kind: Kind;
  file: Uint8Array;
  columns?: Columns;
}

export type ReadAnswer<Item> =
  { contents: FileContents<Item> } | { refusal: ConstructorParameters<typeof Refusal> };

const HEAP_MB = 512;
// Node's default lets tens of megabytes of short-lived strings pile up.
const YOUNG_HEAP_MB = 2;
const TIMEOUT_MS = 60_000;

// The reader lies beside this module both in the source and in the build.
const extension = extname(import.meta.url);
const READER = new URL(`file-reader${extension}`, import.meta.url);
const loader = extension === '.ts' ? ['--import', 'tsx'] : [];

function runReader<Item>(request: ReadRequest): Promise<FileContents<Item>> {
  const reader = fork(READER, {
    execArgv: [
      ...loader,
      `--max-old-space-size=${HEAP_MB}`,
      `--max-semi-space-size=${YOUNG_HEAP_MB}`,
    ],
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
  });
  return new Promise<FileContents<Item>>((resolve, reject) => {
    reader
      .on('message', (answer: ReadAnswer<Item>) =>
        'contents' in answer ? resolve(answer.contents) : reject(new Refusal(...answer.refusal)),
      )
      .on('exit', (code, signal) =>
        reject(signal ? tooLarge() : new Error(`The file reader exited with code ${code}.`)),
      )
      .on('error', reject)
      .send(request);
  }).finally(() => reader.kill());
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** Files take turns, so that the memory cap holds however many arrive. */
export function readApart<Kind extends ImportKind>(
  request: ReadRequest<Kind>,
): Promise<FileContents<RowOf[Kind]>> {
  const contents = lastInLine.then(() => runReader<RowOf[Kind]>(request));
  lastInLine = Promise.allSettled([contents]).then(() => undefined);
  return contents;
}
