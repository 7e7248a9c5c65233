import { photoLimits } from '@lawn/domain/types/photo';
import { damagedPhoto, heicPhoto, notAPhoto, tooManyPixels } from './failures.ts';

/** sharp holds tens of megabytes, which a process that never sees a photo should not pay for. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Uploads reach only the decoders for photos, and never those for SVG, TIFF and the like.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
  });
  return sharp;
}

/** Loaded once, because setting the decoders again would refuse any photo that is being read at that moment. */
let loading: ReturnType<typeof loadSharp> | undefined;

const isHeic = (file: Buffer) => /^ftyp(hei[cmsx]|hev[cx]|m[is]f1)$/.test(file.toString('latin1', 4, 12));

/** The photo as it is kept: upright, shrunk, in JPEG, and with no metadata, since that may say where someone lives. */
export async function cleanPhoto(file: Buffer) {
  if (file.length === 0) throw notAPhoto();
  if (isHeic(file)) throw heicPhoto();
  const sharp = await (loading ??= loadSharp());
  // Many phones write JPEGs that draw a harmless warning. The pixel limit is checked below, to name it.
  const image = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(() => Promise.reject(notAPhoto()));
  if (width * height > photoLimits.megapixels * 1_000_000) throw tooManyPixels();
  return image
    .resize(photoLimits.sidePixels, photoLimits.sidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => Promise.reject(damagedPhoto()));
}
