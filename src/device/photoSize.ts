import { MAX_PHOTO_EDGE_PX } from '@common/limits.ts';

export const PHOTO_JPEG_QUALITY = 0.7;

interface PhotoSize {
  width: number;
  height: number;
}

/** Scales a photo down until its long edge fits the limit. It never scales up. */
export function getCompressedPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
