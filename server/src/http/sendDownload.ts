import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

import { getErrorCode } from '../errors.ts';

const MIN_WRITE_LENGTH = 256 * 1024;

/** Every write to the compressor is a round trip to the thread pool, so small ones are slow. */
async function* joinChunks(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let text = '';
  for await (const chunk of chunks) {
    text += chunk;
    if (text.length < MIN_WRITE_LENGTH) continue;
    yield text;
    text = '';
  }
  yield text;
}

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
    await pipeline(Readable.from(joinChunks(chunks)), response);
  } catch (error) {
    const hasClientLeft = getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientLeft) throw error;
  }
}
