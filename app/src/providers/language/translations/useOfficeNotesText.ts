import { defineText } from '../defineText';

export const useOfficeNotesText = defineText('officeNotes', {
  title: { en: 'Office notes', es: 'Notas de la oficina' },
  label: { en: 'Notes', es: 'Notas' },
  private: {
    en: 'Only the office sees these: not the customer, and not the Mower.',
    es: 'Solo las ve la oficina: ni el cliente ni el jardinero.',
  },
  add: { en: 'Add a note', es: 'Agregar nota' },
  edit: { en: 'Change notes', es: 'Cambiar notas' },
});
