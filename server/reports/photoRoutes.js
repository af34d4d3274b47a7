import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES, MAX_PHOTOS } from '@gablewise/core/limits';
import { z } from 'zod';
import { spendAllowance } from '../accounts/allowances.js';
import { inImageQueue } from '../imageWork.js';
import { Problem } from '../problems.js';
import { reportParams, reportRef, uuid } from '../routeSchemas.js';
import { cleanPhoto } from './cleanPhoto.js';
import { remoteKeyOf } from './photoKeys.js';
import { keepOnlyUploads, readPhoto, storePhoto } from './photos.js';

// Up to this size a refused upload is read to its end, or phones miss the reply.
const DRAINED_BYTES = 2 * MAX_PHOTO_BYTES;

const invalid = message => new Problem('invalid_request', { message });

const readUpload = async request => {
  if (request.headers['content-length'] > DRAINED_BYTES)
    throw new Problem('photo_too_large');
  let photoId = randomUUID();
  let bytes;
  try {
    for await (const part of request.parts()) {
      const content = part.file ? await part.toBuffer() : part.value;
      if (part.fieldname === 'photoId') photoId = uuid.safeParse(content).data;
      if (part.fieldname === 'photo' && part.file) bytes = content;
    }
  } catch ({ code }) {
    if (code === 'FST_REQ_FILE_TOO_LARGE') throw new Problem('photo_too_large');
    bytes = null;
  }
  if (!bytes)
    throw invalid('Send one file, named "photo", as multipart form data.');
  if (!photoId) throw invalid('photoId must be a UUID.');
  return { photoId, bytes };
};

export const photoRoutes = async (app, { context }) => {
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 100 },
  });

  app.post(
    '/reports/:id/photos',
    { schema: { params: reportParams } },
    async request => {
      const ref = reportRef(request);
      await spendAllowance(context.db, ref.userId, 'uploads', context.now());
      const { photoId, bytes } = await readUpload(request);
      await storePhoto(
        context,
        ref,
        photoId,
        await inImageQueue(cleanPhoto, bytes),
      );
      return { remoteKey: remoteKeyOf(ref.reportId, photoId) };
    },
  );

  app.put(
    '/reports/:id/photos',
    {
      schema: {
        params: reportParams,
        body: z.object({ photoIds: z.array(uuid).max(MAX_PHOTOS) }),
      },
    },
    async (request, reply) => {
      await keepOnlyUploads(context, reportRef(request), request.body.photoIds);
      return reply.code(204).send();
    },
  );

  app.get(
    '/reports/:id/photos/:photoId',
    { schema: { params: reportParams.extend({ photoId: uuid }) } },
    async (request, reply) => {
      const jpeg = await readPhoto(
        context,
        reportRef(request),
        request.params.photoId,
      );
      return reply.type('image/jpeg').send(jpeg);
    },
  );
};
