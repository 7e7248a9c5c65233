import { blankable, text } from './fields.ts';

export const mostOfficeNoteCharacters = 4000;

export const officeNotesSchema = blankable(text(mostOfficeNoteCharacters)).transform((notes) => notes ?? '');
