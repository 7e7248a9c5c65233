import { photoLimits } from '@lawn/domain/types/photo';
import { Failure } from '../http/Failure.ts';

const { megabytes, megapixels, perOrder } = photoLimits;

export const photoTooHeavy = () =>
  new Failure(413, 'photo_too_large', {
    en: `A photo can be ${megabytes} MB at most`,
    es: `Una foto puede tener ${megabytes} MB como máximo`,
  });

export const tooManyPixels = () =>
  new Failure(413, 'photo_too_large', {
    en: `A photo can be ${megapixels} megapixels at most`,
    es: `Una foto puede tener ${megapixels} megapíxeles como máximo`,
  });

const longestSide = photoLimits.longestSidePixels.toLocaleString('en-US');

export const tooLongASide = () =>
  new Failure(413, 'photo_too_large', {
    en: `A photo can be ${longestSide} pixels long at most`,
    es: `Una foto puede medir ${longestSide} píxeles de largo como máximo`,
  });

export const tooLargeToUnpack = () =>
  new Failure(413, 'photo_too_large', {
    en: 'Saved this way, the photo takes too much memory to open. Make it smaller, or save it as an ordinary JPEG',
    es: 'Guardada así, la foto ocupa demasiada memoria al abrirla. Redúcela o guárdala como JPEG normal',
  });

export const tooManyPhotos = () =>
  new Failure(413, 'too_many_photos', {
    en: `An order can have ${perOrder} photos at most`,
    es: `Un pedido puede tener ${perOrder} fotos como máximo`,
  });

export const heicPhoto = () =>
  new Failure(400, 'photo_is_heic', {
    en: "This photo is in Apple's HEIC format, which the server can't read. Send it as a JPEG, as the phone app does",
    es: 'Esta foto está en el formato HEIC de Apple, que el servidor no puede leer. Envíala como JPEG, igual que la app del teléfono',
  });

export const notAPhoto = () =>
  new Failure(400, 'not_a_photo', {
    en: "That isn't a photo that we can read. Send a JPEG, PNG or WebP file as the request's body",
    es: 'No es una foto que podamos leer. Envía un archivo JPEG, PNG o WebP como cuerpo de la solicitud',
  });

export const damagedPhoto = () =>
  new Failure(400, 'damaged_photo', {
    en: 'This photo is damaged or was cut short. Take it again',
    es: 'Esta foto está dañada o incompleta. Tómala de nuevo',
  });

export const orderTakesNoPhotos = () =>
  new Failure(409, 'not_allowed', {
    en: 'This job was cancelled, so it takes no photos',
    es: 'Este trabajo se canceló, así que no admite fotos',
  });

export const photoIsProof = () =>
  new Failure(409, 'not_allowed', {
    en: "A finished job's photos can't be removed",
    es: 'Las fotos de un trabajo terminado no se pueden quitar',
  });

export const tooManyAttached = () =>
  new Failure(409, 'too_many_photos', {
    en: `A ticket or a quote holds ${photoLimits.attached} photos at most`,
    es: `Una solicitud o una cotización admite ${photoLimits.attached} fotos como máximo`,
  });
