import { logoBox } from '@lawn/domain/types/brand';
import { photoLimits } from '@lawn/domain/types/photo';
import pLimit from 'p-limit';
import type { Metadata } from 'sharp';
import {
  damagedPhoto,
  heicPhoto,
  notAPhoto,
  tooLargeToUnpack,
  tooLongASide,
  tooManyPixels,
} from './failures.ts';

/** sharp holds tens of megabytes, which a process that never sees a photo should not pay for. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Each thread holds rows of its own.
  sharp.concurrency(1);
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

/** Photos are decoded one at a time, so that a process needs the memory of one however many arrive. */
const inTurn = pLimit(1);
const mostUnpackedBytes = 150_000_000;
/** Measured: about what libvips holds of a picture that it can read from top to bottom. */
const rowsHeld = 2500;

/** A small file can unpack to hundreds of megabytes, above all in the forms that must be held whole. */
function unpackedBytes({
  format,
  width,
  height,
  channels,
  depth,
  isProgressive,
  chromaSubsampling,
}: Metadata) {
  if (format === 'webp') return width * height * 4;
  if (format === 'jpeg' && isProgressive)
    return width * height * (chromaSubsampling === '4:2:0' ? 3 : channels * 2);
  return (
    width * (isProgressive ? height : Math.min(height, rowsHeld)) * channels * (depth === 'ushort' ? 2 : 1)
  );
}

function checkSize(metadata: Metadata) {
  const { width, height } = metadata;
  if (width * height > photoLimits.megapixels * 1_000_000) throw tooManyPixels();
  if (Math.max(width, height) > photoLimits.longestSidePixels) throw tooLongASide();
  if (unpackedBytes(metadata) > mostUnpackedBytes) throw tooLargeToUnpack();
}

async function openPicture(file: Buffer) {
  if (file.length === 0) throw notAPhoto();
  if (isHeic(file)) throw heicPhoto();
  const sharp = await (loading ??= loadSharp());
  // Many phones write JPEGs that draw a harmless warning. The pixel limit is checked below, to name it.
  const image = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  checkSize(await image.metadata().catch(() => Promise.reject(notAPhoto())));
  return image;
}

/** The logo as it is kept: shrunk, with no metadata, and in PNG, which keeps a clear background. */
export async function cleanLogo(file: Buffer) {
  const shrunk = (await openPicture(file))
    .resize({ ...logoBox, fit: 'inside', withoutEnlargement: true })
    .png();
  const { data, info } = await inTurn(() => shrunk.toBuffer({ resolveWithObject: true })).catch(() =>
    Promise.reject(damagedPhoto()),
  );
  return { png: data, width: info.width, height: info.height };
}

/** The photo as it is kept: upright, shrunk, in JPEG, and with no metadata, since that may say where someone lives. */
export async function cleanPhoto(file: Buffer) {
  const shrunk = (await openPicture(file))
    .resize(photoLimits.sidePixels, photoLimits.sidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 });
  return inTurn(() => shrunk.toBuffer()).catch(() => Promise.reject(damagedPhoto()));
}
