import type { DocumentDevice, DownloadSource, PickedDocument } from '@/device/types';

import { assertDiskHasSpace, type FakeDisk } from './disk';

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  text: string;
  chunkCount: number;
  destination: 'shareSheet' | 'directory';
}

export interface FakeDocuments extends DocumentDevice {
  /** The files that were shared or saved, oldest first. */
  exportedFiles: ExportedFile[];
  /** While true, the user cancels the directory picker. */
  cancelsDirectoryPicker: boolean;
  /** Sets the file that the document picker returns. Null means that the user cancels. */
  setPickedFile(file: { name: string; text: string } | null): void;
}

export function createFakeDocuments(
  disk: FakeDisk,
  fetchText: (source: DownloadSource) => Promise<string>,
  onExport?: (file: ExportedFile) => void,
): FakeDocuments {
  let pickedDocument: PickedDocument | null = null;

  const documents: FakeDocuments = {
    exportedFiles: [],
    cancelsDirectoryPicker: false,
    async createExportFile(fileName, mimeType) {
      const chunks: string[] = [];
      function recordExport(destination: ExportedFile['destination']): void {
        const text = chunks.join('');
        const file = { fileName, mimeType, text, chunkCount: chunks.length, destination };
        documents.exportedFiles.push(file);
        onExport?.(file);
      }
      return {
        async appendText(text) {
          assertDiskHasSpace(disk);
          chunks.push(text);
        },
        openShareSheet: async () => recordExport('shareSheet'),
        async saveToDirectory() {
          if (documents.cancelsDirectoryPicker) return false;
          assertDiskHasSpace(disk);
          recordExport('directory');
          return true;
        },
      };
    },
    async downloadExportFile(fileName, mimeType, source, { signal, onProgress }) {
      const text = await fetchText(source);
      if (signal.aborted) throw new Error(`GET ${source.url} was aborted`);
      onProgress(text.length);
      const file = await documents.createExportFile(fileName, mimeType);
      await file.appendText(text);
      return file;
    },
    pickDocument: async () => pickedDocument,
    setPickedFile(file) {
      pickedDocument = file && {
        name: file.name,
        sizeBytes: new TextEncoder().encode(file.text).length,
        readText: async () => file.text,
      };
    },
  };
  return documents;
}
