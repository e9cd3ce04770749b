import type { DownloadSource } from '@/device/types';

import type { ExportedFile } from '../../test/fakes/documents';

/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export function pickFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function downloadFile({ fileName, mimeType, text }: ExportedFile): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Keeps a byte order mark, which `response.text()` drops. */
export async function fetchText({ url, headers }: DownloadSource): Promise<string> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} answered with status ${response.status}`);
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(await response.arrayBuffer());
}
