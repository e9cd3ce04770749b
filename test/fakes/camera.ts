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
  /** The images that were deleted and not returned again since. They cannot be compressed. */
  deletedUris: Set<string>;
}

export const SAMPLE_IMAGE: ImageFile = { uri: JPEG_DATA_URI, width: 3264, height: 2448 };

export function createFakeCamera(): FakeCamera {
  function getNextPhoto(): ImageFile | null {
    if (camera.nextPhoto) camera.deletedUris.delete(camera.nextPhoto.uri);
    return camera.nextPhoto;
  }

  const camera: FakeCamera = {
    access: 'granted',
    promptResult: 'granted',
    nextPhoto: SAMPLE_IMAGE,
    pendingPhoto: null,
    deletedUris: new Set(),
    getAccess: async () => camera.access,
    async requestAccess() {
      if (['undetermined', 'denied'].includes(camera.access)) camera.access = camera.promptResult;
      return camera.access;
    },
    async takePhoto() {
      if (camera.access !== 'granted') throw new Error('Missing camera permission');
      return getNextPhoto();
    },
    pickPhoto: async () => getNextPhoto(),
    async getPendingPhoto() {
      const { pendingPhoto } = camera;
      camera.pendingPhoto = null;
      return pendingPhoto;
    },
    async compressPhoto(image) {
      if (camera.deletedUris.has(image.uri)) throw new Error('Could not load the image');
      return { uri: image.uri, ...getCompressedPhotoSize(image) };
    },
    deleteImage: async ({ uri }) => void camera.deletedUris.add(uri),
  };
  return camera;
}
