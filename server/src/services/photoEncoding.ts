import sharp from 'sharp';

import { MAX_PHOTO_EDGE_PX } from '../../../common/limits.ts';
import { ApiError } from '../errors.ts';
import type { PhotoSize } from '../schemas/photos.ts';

export type EncodedPhoto = Record<PhotoSize, Buffer>;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 25;
const JPEG_QUALITY = 75;
const ENCODINGS = {
  // Optimized Huffman tables would save under 10% of the bytes and more than double the time.
  full: { edgePx: MAX_PHOTO_EDGE_PX, optimizeCoding: false },
  thumbnail: { edgePx: 480, optimizeCoding: true },
};

function rejectPhoto(): never {
  throw new ApiError('invalid_photo', 'photo is not a complete JPEG, PNG or WebP image.', 'photo');
}

/** sharp writes no metadata unless asked to, so the result has no EXIF position. */
function encodeJpeg(content: Buffer, size: PhotoSize): Promise<Buffer> {
  const { edgePx, optimizeCoding } = ENCODINGS[size];
  // Some phone cameras write JPEG files that decode with a warning.
  return sharp(content, { failOn: 'error', autoOrient: true })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY, optimizeCoding })
    .toBuffer();
}

/** Decodes the upload to prove that it is an image, and encodes both sizes upright. */
export async function encodePhoto(content: Buffer): Promise<EncodedPhoto> {
  if (content.length === 0) rejectPhoto();
  const { format, width, height } = await sharp(content, {
    failOn: 'error',
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) rejectPhoto();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `photo is ${width} x ${height} pixels; the limit is ${MAX_MEGAPIXELS} megapixels.`;
    throw new ApiError('invalid_photo', message, 'photo');
  }

  const [full, thumbnail] = await Promise.all([
    encodeJpeg(content, 'full'),
    encodeJpeg(content, 'thumbnail'),
  ]).catch(rejectPhoto);
  return { full, thumbnail };
}
