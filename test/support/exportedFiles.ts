import { waitFor } from '@testing-library/react-native';

import { pressControl } from './controls';
import type { RenderedApp } from './renderApp';

/** Shares every registration from the Export screen and resolves to the file's text. */
export async function exportAllAsGeoJson(app: RenderedApp): Promise<string> {
  app.openScreen('Export');
  await pressControl('Share');
  await waitFor(() => expect(app.device.documents.exportedFiles).toHaveLength(1));
  return app.device.documents.exportedFiles[0]!.text;
}
