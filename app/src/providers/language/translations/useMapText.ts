import { defineText } from '../defineText';

export const useMapText = defineText('map', {
  zoomIn: { en: 'Zoom in', es: 'Acercar' },
  zoomOut: { en: 'Zoom out', es: 'Alejar' },
});
