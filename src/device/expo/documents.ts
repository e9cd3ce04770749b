import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentDevice, ExportFile } from '../types';

/** Android's and iOS's error codes for a cancelled directory picker. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function getErrorCode(error: unknown): string {
  return (error as { code: string }).code;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(getErrorCode(error))) return null;
    throw error;
  }
}

/** Numbers the name, as in `trees-2.csv`, so that an earlier export is not overwritten. */
async function copyUnderUnusedName(file: File, directory: Directory): Promise<void> {
  const usedNames = new Set(directory.list().map(({ name }) => name));
  const stem = Paths.basename(file.name, file.extension);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = `${stem}${copyNumber > 1 ? `-${copyNumber}` : ''}${file.extension}`;
    if (usedNames.has(name)) continue;
    // Android addresses a picked directory by content URI, so a copy cannot choose its name.
    if (name !== file.name) {
      await file.move(new File(file.parentDirectory, name), { overwrite: true });
    }
    try {
      return await file.copy(directory);
    } catch (error) {
      // Android's Downloads and Drive providers list opaque IDs in place of names.
      if (getErrorCode(error) !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
    }
  }
}

function createEmptyFile(fileName: string): File {
  const file = new File(Paths.cache, 'exports', fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function toExportFile(file: File, mimeType: string): ExportFile {
  return {
    appendText: async (text) => file.write(text, { append: true }),
    openShareSheet: () => shareAsync(file.uri, { mimeType }),
    async saveToDirectory() {
      const directory = await pickDirectory();
      if (!directory) return false;
      await copyUnderUnusedName(file, directory);
      return true;
    },
  };
}

export const documents: DocumentDevice = {
  createExportFile: async (fileName, mimeType) => toExportFile(createEmptyFile(fileName), mimeType),
  async downloadExportFile(fileName, mimeType, { url, headers }, { signal, onProgress }) {
    const file = createEmptyFile(fileName);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      // Android leaves the partial file, which may be what has filled the disk.
      if (file.exists) file.delete();
      throw error;
    }
    return toExportFile(file, mimeType);
  },
  async pickDocument() {
    // Android often labels a .json file as octet-stream, so the caller validates the content.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
