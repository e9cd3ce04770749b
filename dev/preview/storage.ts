import { debounce, memoize } from 'lodash';
import pLimit from 'p-limit';

import type { Device } from '@/device/types';

import type { FakeDisk } from '../../test/fakes/disk';
import { decodeBase64, decodeDataUri } from '../../test/fakes/jpeg';
import { createFakePhotoStorage } from '../../test/fakes/photoStorage';
import { createFakeSqlite } from '../../test/fakes/sqlite';
import type { StorageSnapshot } from './types';

const DATABASE_FILE_NAME = 'rootmark.db';
const TOKEN_KEY = 'sessionToken';
const SAVE_DELAY_MS = 100;

interface PreviewStorage extends Pick<Device, 'openSqlite' | 'photoStorage' | 'tokenStorage'> {
  flushStorage(): Promise<void>;
}

async function writeFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const directory = await navigator.storage.getDirectory();
  const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
  await stream.write(bytes);
  await stream.close();
}

async function readAllFiles(): Promise<Map<string, Uint8Array<ArrayBuffer>>> {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  for await (const handle of (await navigator.storage.getDirectory()).values()) {
    const file = await (handle as FileSystemFileHandle).getFile();
    files.set(file.name, new Uint8Array(await file.arrayBuffer()));
  }
  return files;
}

async function restoreSnapshot({ database, photos, token }: StorageSnapshot): Promise<void> {
  for (const [name, base64] of Object.entries({ ...photos, [DATABASE_FILE_NAME]: database })) {
    await writeFile(name, decodeBase64(base64));
  }
  if (token) localStorage.setItem(TOKEN_KEY, token);
}

/** Keeps the database and the photos in memory, with a copy in the origin-private file system. */
export async function openPreviewStorage(
  disk: FakeDisk,
  initialStorage?: StorageSnapshot,
): Promise<PreviewStorage> {
  let files = await readAllFiles();
  if (initialStorage && files.size === 0) {
    await restoreSnapshot(initialStorage);
    files = await readAllFiles();
  }

  const sqlite = createFakeSqlite(memoize(window.sqlite3InitModule), disk);
  const photos = createFakePhotoStorage(disk);
  for (const [name, bytes] of files) {
    if (name === DATABASE_FILE_NAME) await sqlite.replaceFile(bytes);
    else photos.files.set(name, bytes);
  }

  const enqueue = pLimit(1);
  function flushStorage(): Promise<void> {
    return enqueue(async () => {
      let bytes = sqlite.exportFile();
      while (!bytes) {
        await new Promise((resolve) => setTimeout(resolve, SAVE_DELAY_MS));
        bytes = sqlite.exportFile();
      }
      await writeFile(DATABASE_FILE_NAME, bytes);
    });
  }
  const scheduleFlush = debounce(flushStorage, SAVE_DELAY_MS);
  sqlite.onBeforeStatement = (sql) => {
    if (sql === 'COMMIT') void scheduleFlush();
  };

  async function writePhoto(fileName: string, bytes: Uint8Array): Promise<void> {
    await photos.writeFile(fileName, bytes);
    await writeFile(fileName, Uint8Array.from(bytes));
  }
  const getObjectUrl = memoize((bytes: Uint8Array<ArrayBuffer>) =>
    URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })),
  );

  return {
    openSqlite: sqlite.openConnection,
    flushStorage,
    photoStorage: {
      ...photos,
      writeFile: writePhoto,
      importFile: (temporaryUri, fileName) => writePhoto(fileName, decodeDataUri(temporaryUri)),
      async deleteFile(fileName) {
        if (!photos.files.delete(fileName)) return;
        await (await navigator.storage.getDirectory()).removeEntry(fileName);
      },
      getUri(fileName) {
        const bytes = photos.files.get(fileName);
        return bytes ? getObjectUrl(bytes) : 'data:,';
      },
    },
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
