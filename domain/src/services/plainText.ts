/** Lower case, with no accents or apostrophes, and single spaces for all other punctuation. */
export const plainText = (typed: string) =>
  typed
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
