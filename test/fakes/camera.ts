import { getCompressedPhotoSize } from '@/device/photoSize';
import type { CameraAccess, CameraDevice, ImageFile } from '@/device/types';

import { JPEG_DATA_URI } from './jpeg';

export interface FakeCamera extends CameraDevice {
  access: CameraAccess;
  /** What the user answers at the next system prompt. */
  promptResult: CameraAccess;
  /** What the camera and the gallery return. Null means that the user cancels. */
  nextPhoto: ImageFile | null;
  /** Returned once by `getPendingPhoto`. */
  pendingPhoto: ImageFile | null;
}

export const SAMPLE_IMAGE: ImageFile = { uri: JPEG_DATA_URI, width: 3264, height: 2448 };

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    access: 'granted',
    promptResult: 'granted',
    nextPhoto: SAMPLE_IMAGE,
    pendingPhoto: null,
    getAccess: async () => camera.access,
    async requestAccess() {
      if (['undetermined', 'denied'].includes(camera.access)) camera.access = camera.promptResult;
      return camera.access;
    },
    async takePhoto() {
      if (camera.access !== 'granted') throw new Error('Missing camera permission');
      return camera.nextPhoto;
    },
    pickPhoto: async () => camera.nextPhoto,
    async getPendingPhoto() {
      const { pendingPhoto } = camera;
      camera.pendingPhoto = null;
      return pendingPhoto;
    },
    compressPhoto: async (image) => ({ uri: image.uri, ...getCompressedPhotoSize(image) }),
  };
  return camera;
}
