import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../errors.ts';
import { getMember, requireMember } from '../http/authentication.ts';
import { parsePhotoForm } from '../http/parsePhotoForm.ts';
import { sendPhoto } from '../http/sendPhoto.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { photoParamsSchema, photoQuerySchema } from '../schemas/photos.ts';
import { idParamsSchema } from '../schemas/primitives.ts';
import { getPhotoFileId, uploadPhoto } from '../services/photos.ts';

export function createPhotosRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/photos', requireMember(context), parsePhotoForm, async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.body);
    if (!request.file) throw new ApiError('invalid_request', 'photo must be a file.', 'photo');
    response.json(await uploadPhoto(context, getMember(response), id, request.file.buffer));
  });

  router.get('/photos/:key', requireMember(context), async (request, response) => {
    const { key } = parseInput(photoParamsSchema, request.params);
    const { size } = parseInput(photoQuerySchema, request.query);
    sendPhoto(context, response, await getPhotoFileId(context, getMember(response), key), size);
  });

  return router;
}
