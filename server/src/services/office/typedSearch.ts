const phoneLike = /^[\d\s().+-]+$/;
const mostPieces = 8;

/** The number in "1042", "#1042" or "order 1042". */
export function orderNumberIn(typed: string) {
  const digits = /^(?:order|pedido)?\s*#?\s*(\d{1,9})$/i.exec(typed)?.[1];
  return digits ? Number(digits) : undefined;
}

/** Phones and ZIPs are kept as bare digits, so the digits alone find one however it is typed. */
export function piecesOf(typed: string) {
  const digits = typed.replace(/\D/g, '');
  if (phoneLike.test(typed) && digits.length >= 7 && !/^(\d+ \d{5}|\d{5}-\d{4})$/.test(typed))
    return [digits];
  return typed
    .replace(/\b(\d{5})-\d{4}\b/, '$1')
    .split(/[\s,<>]+/)
    .map((piece) => (/^\(?\d{3}[).-][\d.-]*$/.test(piece) ? piece.replace(/\D/g, '') : piece))
    .filter(Boolean)
    .slice(0, mostPieces);
}
