import { defineText } from '../defineText';

export const useCalendarText = defineText('calendar', {
  rainyDay: {
    en: '{{day}}, {{chance}}% chance of rain',
    es: '{{day}}, {{chance}}% de probabilidad de lluvia',
  },
  legend: {
    en: 'Blue figures are the chance of rain.',
    es: 'Las cifras azules son la probabilidad de lluvia.',
  },
  earlierDates: { en: 'Earlier dates', es: 'Fechas anteriores' },
  laterDates: { en: 'Later dates', es: 'Fechas posteriores' },
});
