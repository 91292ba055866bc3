// The process that `readApart` starts. It reads one file, answers, and is ended.
import { Refusal } from '@earlybell/domain/refusal';
import type { ReadAnswer, ReadRequest } from './read-apart';
import { formats } from './reading/formats';
import { readFile } from './reading/read-file';

function answer({ kind, file, columns }: ReadRequest): ReadAnswer<unknown> {
  try {
    return { contents: readFile<unknown>(formats[kind], Buffer.from(file), columns) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.fields] };
  }
}

process.on('message', (request: ReadRequest) => process.send?.(answer(request)));
