import { createReadStream } from 'node:fs';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';

const NAMES_FILE_NAME = 'wcvp_names.csv';

async function* readZipEntry(zipFile: yauzl.ZipFile, entry: yauzl.Entry): AsyncGenerator<Buffer> {
  // yauzl does not verify checksums, and a damaged download can still inflate.
  let checksum = 0;
  for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
    checksum = crc32(chunk as Buffer, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC-32 check`);
}

/** Streams the bytes of the names table from the WCVP archive, or from the extracted CSV file. */
export async function* readWcvpBytes(filePath: string): AsyncGenerator<Buffer> {
  if (path.extname(filePath).toLowerCase() === '.csv') {
    yield* createReadStream(filePath);
    return;
  }
  const zipFile = await yauzl.openPromise(filePath);
  for await (const entry of zipFile.eachEntry()) {
    if (path.posix.basename(entry.fileName) === NAMES_FILE_NAME) {
      yield* readZipEntry(zipFile, entry);
      return;
    }
  }
  throw new Error(`the archive has no ${NAMES_FILE_NAME}`);
}
