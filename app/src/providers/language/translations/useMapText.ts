import { defineText } from '../defineText';

export const useMapText = defineText('map', {
  zoomIn: { en: 'Zoom in', es: 'Acercar' },
  zoomOut: { en: 'Zoom out', es: 'Alejar' },
  noStreets: { en: "The streets couldn't be loaded.", es: 'No se pudieron cargar las calles.' },
});
