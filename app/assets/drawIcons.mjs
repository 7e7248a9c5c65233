// Draws the icon, splash and favicon files from mark.json: `node app/assets/drawIcons.mjs`.
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import mark from './mark.json' with { type: 'json' };

const blades = (fill) =>
  mark.blades.map((blade) => `<path d="${blade.d}" fill="${fill ?? blade.fill}"/>`).join('');
const ground = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${mark.background}"/>`;
// Android crops an adaptive icon to its middle two thirds.
const inSafeZone = (shapes) => `<g transform="translate(19 19) scale(0.62)">${shapes}</g>`;

function draw(file, side, shapes, { isOpaque = false } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  return (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(file, import.meta.url)));
}

// The App Store refuses an icon with an alpha channel.
await draw('icon.png', 1024, ground(0) + blades(), { isOpaque: true });
await draw('adaptive-icon.png', 1024, inSafeZone(blades()));
await draw('monochrome-icon.png', 1024, inSafeZone(blades('#FFFFFF')));
await draw('notification-icon.png', 96, blades('#FFFFFF'));
await draw('splash.png', 512, ground(24) + blades());
await draw('favicon.png', 64, ground(24) + blades());
