import { defineText } from '../defineText';

export const usePhotosText = defineText('photos', {
  title: { en: 'Photos', es: 'Fotos' },
  'kind.before': { en: 'Before', es: 'Antes' },
  'kind.after': { en: 'After', es: 'Después' },
  'photo.before': { en: 'Before photo', es: 'Foto de antes' },
  'photo.after': { en: 'After photo', es: 'Foto de después' },
  notLoaded: { en: "This photo didn't load", es: 'No se pudo cargar la foto' },
});
