import { plainText } from '@lawn/domain/services/plainText';
import { minimumCode, quotedCode, type ServiceCode } from '@lawn/domain/types/price';

/** "Leaf clean-up" is `leaf_clean_up`, or `leaf_clean_up_2` where that is taken. */
export function codeFor(name: string, taken: ServiceCode[]): ServiceCode {
  const words = plainText(name).match(/[a-z][a-z0-9]*/g) ?? ['service'];
  const stem = words.join('_').slice(0, 32);
  // Codes are keys of plain objects, which have a `constructor` already.
  const isFree = (code: string) => ![...taken, minimumCode, quotedCode].includes(code) && !(code in {});
  let code = stem;
  for (let count = 2; !isFree(code); count++) code = `${stem}_${count}`;
  return code;
}
