import { defineText } from '../defineText';

export const useRedoText = defineText('redo', {
  name: { en: 'Free return visit', es: 'Visita de repaso gratis' },
  forCustomer: {
    en: "We're coming back to put it right. Your card is not used.",
    es: 'Volvemos para dejarlo bien. No se usa tu tarjeta.',
  },
  forStaff: {
    en: 'Work that is done again, at no charge to the customer.',
    es: 'Trabajo que se repite sin costo para el cliente.',
  },
  seeFirst: { en: 'See the first visit', es: 'Ver la primera visita' },
  seeRedo: { en: 'See the return visit', es: 'Ver la visita de repaso' },
  services: { en: 'What to do again', es: 'Qué se repite' },
  paysMower: { en: 'Pay the Mower for it', es: 'Pagarle al jardinero' },
  paysMowerHint: {
    en: 'The usual share of what this work cost the first time.',
    es: 'La parte habitual de lo que costó este trabajo la primera vez.',
  },
  book: { en: 'Book it, free of charge', es: 'Reservarla sin costo' },
  booked: {
    en: 'Return visit booked: done by {{day}}',
    es: 'Visita de repaso reservada: a más tardar el {{day}}',
  },
  report: { en: 'Return visits', es: 'Visitas de repaso' },
  reportMeaning: {
    en: 'Booked in these dates, by the Mower whose job had to be done again.',
    es: 'Reservadas en estas fechas, según el jardinero cuyo trabajo hubo que repetir.',
  },
  noMower: { en: 'No Mower', es: 'Sin jardinero' },
});
