import type { Wording } from '@lawn/domain/types/wording';

/** What a decoder puts for bytes that are no letter in its encoding. */
export const hasUnreadLetter = (text: string) => text.includes('\ufffd');

export const unreadLetterFix: Wording = {
  en: 'A letter could not be read. If Excel on Windows saved this file, choose "Read as Windows text", or add --encoding windows-1252 to the command. Otherwise save it as "CSV UTF-8"',
  es: 'No se pudo leer una letra. Si el archivo viene de Excel en Windows, elige "Leer como texto de Windows", o agrega --encoding windows-1252 al comando. Si no, guárdalo como "CSV UTF-8"',
};

/** "JosÃ©": what is left of an accent once UTF-8 has been read as Windows text. Half of an í is then invisible: "DÃaz". */
const misreadLetter = /[ÃÂ][¡-¿‰‘“š]|[a-z]Ã|Ã[a-z]|â€|á[º»]|ï¿½/;

const misreadLetterFix: Wording = {
  en: 'A letter is garbled. Save the file as "CSV UTF-8" and import it as it is. Retype the letter if it is wrong in your spreadsheet too',
  es: 'Hay una letra ilegible. Guarda el archivo como "CSV UTF-8" e impórtalo tal cual. Corrige la letra si también se ve mal en tu hoja de cálculo',
};

/** What to do about a cell whose letters are not as they were typed, if this is one. */
export function fixForLetters(cell: string) {
  if (hasUnreadLetter(cell)) return unreadLetterFix;
  return misreadLetter.test(cell) ? misreadLetterFix : undefined;
}
