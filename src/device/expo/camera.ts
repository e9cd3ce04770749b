import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { CameraDevice, ImageFile } from '../types';
import { compressPhoto } from './compressPhoto';
import { getPermissionAccess } from './permission';

// Full quality, because compressPhoto encodes the photo again.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function getFirstImage({ assets }: ImagePicker.ImagePickerResult): ImageFile | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

// The picker never deletes its full-size files, and a crew takes hundreds a day.
async function deleteImage({ uri }: ImageFile): Promise<void> {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn(error);
  }
}

export const camera: CameraDevice = {
  getAccess: async () => getPermissionAccess(await ImagePicker.getCameraPermissionsAsync()),
  requestAccess: async () => getPermissionAccess(await ImagePicker.requestCameraPermissionsAsync()),
  takePhoto: async () => getFirstImage(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  pickPhoto: async () => getFirstImage(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getFirstImage(result) : null;
  },
  compressPhoto,
  deleteImage,
};
