import { exportRegistrations } from '@/services/exportRegistrations';

import type { TestContext } from './testContext';

/** Runs the export service, shares its file and resolves to the file's text. */
export async function exportText(
  context: TestContext,
  request: Parameters<typeof exportRegistrations>[1],
): Promise<string> {
  const file = await exportRegistrations(context, request);
  await file.openShareSheet();
  return context.device.documents.exportedFiles.at(-1)!.text;
}
