import type { PreviewOptions } from '../../../dev/preview/types';
import type { FakeDevice } from '../../fakes/device';

function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

/** Describes `device` so that the preview starts with its storage, time and conditions. */
export async function createPreviewOptions(
  device: FakeDevice,
  apiBaseUrl: string,
): Promise<PreviewOptions> {
  const databaseBytes = device.sqlite.exportFile();
  if (!databaseBytes) throw new Error('seed must leave the database open, with no transaction');
  const photos = [...device.photoStorage.files].map(([name, bytes]) => [name, encodeBase64(bytes)]);

  return {
    apiBaseUrl,
    clockOffsetMs: device.clock.getTimeMs() - Date.now(),
    languageTags: device.system.languageTags,
    initialControls: {
      ...device.location.getPosition(),
      hasSignal: device.location.hasSignal,
      locationAccess: device.location.access,
      cameraAccess: device.camera.access,
      connectionType: await device.network.getConnectionType(),
    },
    initialStorage: {
      database: encodeBase64(databaseBytes),
      photos: Object.fromEntries(photos),
      token: device.tokenStorage.token,
    },
  };
}
