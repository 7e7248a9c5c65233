import { defineText } from '../defineText';

export const usePhotosText = defineText('photos', {
  title: { en: 'Photos', es: 'Fotos' },
  'kind.before': { en: 'Before', es: 'Antes' },
  'kind.after': { en: 'After', es: 'Después' },
  'photo.before': { en: 'Before photo', es: 'Foto de antes' },
  'photo.after': { en: 'After photo', es: 'Foto de después' },
  'kind.attached': { en: 'Photo', es: 'Foto' },
  'photo.attached': { en: 'Photo', es: 'Foto' },
  add: { en: 'Add a photo', es: 'Agregar una foto' },
  addAnother: { en: 'Add another photo', es: 'Agregar otra foto' },
  remove: { en: 'Remove this photo', es: 'Quitar esta foto' },
  send_one: { en: 'Send the photo', es: 'Enviar la foto' },
  send_other: { en: 'Send {{count}} photos', es: 'Enviar {{count}} fotos' },
  added: { en: "I've added to the photos.", es: 'Agregué más fotos.' },
  notLoaded: { en: "This photo didn't load", es: 'No se pudo cargar la foto' },
});
