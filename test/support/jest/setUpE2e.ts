import { exportPreview } from '../browser/previewExport';

/** Set `REUSE_PREVIEW=1` to skip the export while only test files change. */
export default async function setUpE2e(): Promise<void> {
  if (!process.env.REUSE_PREVIEW) await exportPreview();
}
