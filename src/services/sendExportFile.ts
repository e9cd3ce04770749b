import type { ExportFile } from '@/device/types';

export type ExportDestination = 'share' | 'directory';

/** Resolves to true when `file` was saved to a directory. */
export async function sendExportFile(
  file: ExportFile,
  destination: ExportDestination,
): Promise<boolean> {
  if (destination === 'directory') return file.saveToDirectory();
  await file.openShareSheet();
  return false;
}
