import { idSchema } from '@lawn/domain/types/fields';
import { photoLimits, photoSchema } from '@lawn/domain/types/photo';
import { hash } from 'node:crypto';
import type { Api, Area } from '../../../types/area.ts';
import { idParams } from '../../http/validation.ts';
import { admitUpload } from './admitUpload.ts';
import { notAPhoto, photoTooHeavy } from './failures.ts';
import { addPhoto, readPhoto, removePhoto } from './orderPhotos.ts';

const photoParams = idParams.extend({ photoId: idSchema });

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

export const photosArea: Area = {
  routes(api, deps) {
    acceptAnyFile(api);

    api.post(
      '/orders/:id/photos',
      {
        config: { access: ['mower'] },
        onRequest: admitUpload,
        bodyLimit: photoLimits.megabytes * 1_000_000,
        schema: {
          summary: 'Add a before or after photo. The body is a JPEG, PNG or WebP file',
          params: idParams,
          querystring: photoSchema.pick({ kind: true }),
          response: { 201: photoSchema },
        },
      },
      async ({ caller, params, query, body }, reply) => {
        if (!body) throw notAPhoto();
        const { file } = body as { file: Buffer };
        return reply.code(201).send(await addPhoto(deps, caller, { orderId: params.id, ...query, file }));
      },
    );

    api.get(
      '/orders/:id/photos/:photoId',
      { config: { access: 'signedIn' }, schema: { summary: 'One photo, as a JPEG', params: photoParams } },
      async ({ caller, params }, reply) => {
        const jpeg = await readPhoto(deps, caller, params);
        return reply.type('image/jpeg').send(jpeg);
      },
    );

    api.delete(
      '/orders/:id/photos/:photoId',
      {
        config: { access: ['mower'] },
        schema: { summary: 'Remove a photo from an unfinished job', params: photoParams },
      },
      async ({ caller, params }, reply) => {
        await removePhoto(deps, caller, params);
        return reply.code(204).send();
      },
    );
  },
};
