import type { Response } from 'express';

import type { ServerContext } from '../context.ts';
import type { PhotoSize } from '../schemas/photos.ts';
import { getPhotoPath } from '../services/photoFiles.ts';

/** Sends a stored photo. The caller checks access and sets Cache-Control. */
export function sendPhoto(
  { photoDirectory }: ServerContext,
  response: Response,
  fileId: string,
  size: PhotoSize,
): void {
  response.sendFile(getPhotoPath(photoDirectory, fileId, size), {
    // PHOTO_DIRECTORY may lie below a directory whose name starts with a dot.
    dotfiles: 'allow',
    cacheControl: false,
  });
}
