import type { PhotoStorage } from '@/device/types';

import { assertDiskHasSpace, type FakeDisk } from './disk';
import { decodeDataUri } from './jpeg';

export interface FakePhotoStorage extends PhotoStorage {
  /** File content by file name. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

/** Temporary files are data URIs, as the fake camera returns them. */
export function createFakePhotoStorage(disk: FakeDisk): FakePhotoStorage {
  const files: FakePhotoStorage['files'] = new Map();

  async function writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
    assertDiskHasSpace(disk);
    files.set(fileName, Uint8Array.from(bytes));
  }

  return {
    files,
    writeFile,
    importFile: async (temporaryUri, fileName) => writeFile(fileName, decodeDataUri(temporaryUri)),
    hasFile: async (fileName) => files.has(fileName),
    listFileNames: async () => [...files.keys()],
    deleteFile: async (fileName) => void files.delete(fileName),
    getUri: (fileName) => `file:///photos/${fileName}`,
    async createUploadPart(fileName) {
      const bytes = files.get(fileName);
      if (!bytes) throw new Error(`Photo file ${fileName} does not exist`);
      return new Blob([bytes], { type: 'image/jpeg' });
    },
  };
}
