import { z } from 'zod';
import { idSchema } from './fields.ts';
import { photoKindSchema } from './order.ts';

export const photoSchema = z.object({ id: idSchema, kind: photoKindSchema });
export type Photo = z.infer<typeof photoSchema>;
export type PhotoKind = Photo['kind'];

export const photoLimits = {
  megabytes: 15,
  megapixels: 50,
  longestSidePixels: 20_000,
  perOrder: 6,
  /** On one ticket or quote. */
  attached: 12,
  /** The longer side of a photo as it is sent and stored. */
  sidePixels: 1600,
};
