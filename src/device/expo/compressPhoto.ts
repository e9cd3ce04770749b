import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';

import { getCompressedPhotoSize, PHOTO_JPEG_QUALITY } from '../photoSize';
import type { ImageFile } from '../types';

// A decoded 12-megapixel photo takes 48 MB, so only one is held at a time.
const enqueueTask = pLimit(1);

async function encodeJpeg(sourceUri: string): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The picker's size can be 0 or precede the EXIF rotation. The decoded size is reliable.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const size = getCompressedPhotoSize(image);
    if (size.width < image.width || size.height < image.height) {
      // The manipulator keeps the aspect ratio only when it is given one side.
      context.resize(size.width > size.height ? { width: size.width } : { height: size.height });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** Encodes a small photo too, because the gallery may return HEIC. */
export function compressPhoto(image: ImageFile): Promise<ImageFile> {
  return enqueueTask(() => encodeJpeg(image.uri));
}
