import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

import { getErrorCode } from '../errors.ts';

/** Streams `chunks` with backpressure. A failure aborts the response, so no partial file looks whole. */
export async function sendDownload(
  response: Response,
  fileName: string,
  chunks: AsyncIterable<string>,
): Promise<void> {
  response.attachment(fileName);
  // Express routes HEAD to the GET handler, and a discarded body applies no backpressure.
  if (response.req.method === 'HEAD') return void response.end();
  try {
    await pipeline(Readable.from(chunks), response);
  } catch (error) {
    const hasClientLeft = getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientLeft) throw error;
  }
}
