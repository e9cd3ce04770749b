import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '../types';

export function createPhotoStorage(): PhotoStorage {
  const directory = new Directory(Paths.document, 'photos');
  const getFile = (fileName: string): File => new File(directory, fileName);

  async function importFile(temporaryUri: string, fileName: string): Promise<void> {
    directory.create({ idempotent: true });
    await new File(temporaryUri).move(getFile(fileName), { overwrite: true });
  }

  return {
    importFile,
    async writeFile(fileName, bytes) {
      // A write that fails halfway must not leave a truncated photo under its final name.
      const temporaryFile = new File(Paths.cache, fileName);
      temporaryFile.write(bytes);
      await importFile(temporaryFile.uri, fileName);
    },
    hasFile: async (fileName) => getFile(fileName).exists,
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    getUri: (fileName) => getFile(fileName).uri,
    async createUploadPart(fileName) {
      const file = getFile(fileName);
      // The native uploader reports a missing file as a network error.
      if (!file.exists) throw new Error(`Photo file ${fileName} does not exist`);
      // React Native's FormData streams a part of this shape from disk.
      return { uri: file.uri, name: fileName, type: 'image/jpeg' } as unknown as Blob;
    },
  };
}
