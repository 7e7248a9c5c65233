import { mostOfficeNoteCharacters } from '@lawn/domain/types/officeNotes';

/** One note after another, leaving out the lines that are there already. */
export function joinNotes(...notes: string[]) {
  const joined = notes.reduce((soFar, note) => {
    const known = new Set(soFar.split('\n'));
    const added = note.split('\n').filter((line) => !line || !known.has(line));
    return `${soFar}\n${added.join('\n')}`.trim();
  }, '');
  return joined.slice(0, mostOfficeNoteCharacters).toWellFormed().trim();
}
