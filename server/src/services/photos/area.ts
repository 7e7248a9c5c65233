import { photoLimits } from '@lawn/domain/types/photo';
import { hash } from 'node:crypto';
import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { setLogo } from '../company/logo.ts';
import { serve } from '../http/serve.ts';
import { admitUpload } from './admitUpload.ts';
import { attachPhoto, readAttachedPhoto } from './attachedPhotos.ts';
import { cleanLogo } from './cleanPhoto.ts';
import { notAPhoto, photoTooHeavy } from './failures.ts';
import { addPhoto, readPhoto, removePhoto } from './orderPhotos.ts';

/** A file's stated type is often wrong, so any body is taken and its bytes decide. */
function acceptAnyFile(api: Api) {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, file, done) =>
    // A request's fingerprint is made from its body as JSON, for which the hash stands in.
    done(null, { file, toJSON: () => hash('sha256', file) }),
  );
  api.setErrorHandler((error: { code?: string }) => {
    throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? photoTooHeavy() : error;
  });
}

const uploadOptions = { onRequest: admitUpload, bodyLimit: photoLimits.megabytes * 1_000_000 };

function fileIn(body: unknown) {
  if (!body) throw notAPhoto();
  return (body as { file: Buffer }).file;
}

function attachedRoutes(api: Api, deps: Deps) {
  for (const [path, column] of [
    ['tickets', 'ticketId'],
    ['quotes', 'quoteId'],
  ] as const) {
    serve(
      api,
      `POST /${path}/:id/photos`,
      async ({ caller, params, body }) => attachPhoto(deps, caller, { column, id: params.id }, fileIn(body)),
      uploadOptions,
    );
    serve(api, `GET /${path}/:id/photos/:photoId`, async ({ caller, params }, reply) => {
      const jpeg = await readAttachedPhoto(deps, caller, { column, id: params.id }, params.photoId);
      return reply.type('image/jpeg').send(jpeg);
    });
  }
}

export const photosArea: Area = {
  routes(api, deps) {
    acceptAnyFile(api);
    attachedRoutes(api, deps);

    serve(
      api,
      'PUT /brand/logo',
      async ({ caller, body }) => setLogo(deps, caller, await cleanLogo(fileIn(body))),
      uploadOptions,
    );

    serve(
      api,
      'POST /orders/:id/photos',
      async ({ caller, params, query, body }) =>
        addPhoto(deps, caller, { orderId: params.id, ...query, file: fileIn(body) }),
      uploadOptions,
    );

    serve(api, 'GET /orders/:id/photos/:photoId', async ({ caller, params }, reply) => {
      const jpeg = await readPhoto(deps, caller, params);
      return reply.type('image/jpeg').send(jpeg);
    });

    serve(api, 'DELETE /orders/:id/photos/:photoId', ({ caller, params }) =>
      removePhoto(deps, caller, params),
    );
  },
};
