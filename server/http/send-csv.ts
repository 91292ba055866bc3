import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { CsvDownload } from './endpoint';

/** Reads only as fast as the client does. A failure cuts the connection, so no file looks whole. */
export async function sendCsv({ fileName, text }: CsvDownload, response: Response): Promise<void> {
  await pipeline(Readable.from(text), response.attachment(fileName)).catch(
    (error: NodeJS.ErrnoException) => {
      const clientLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!clientLeft) throw error;
    },
  );
}
