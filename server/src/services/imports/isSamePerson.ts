import { plainText } from '@lawn/domain/services/plainText';

const fillers = new Set('and y the mr mrs ms miss dr sr sra jr family inc llc'.split(' '));
const shortestNickname = 3;

/** "Lee, Pat" gives pat, lee. */
const wordsOf = (name: string) =>
  plainText(name.split(',').reverse().join(' '))
    .split(' ')
    .filter((word) => !fillers.has(word));

const isShortFor = (short: string, long: string) =>
  short === long || (short.length >= shortestNickname && long.startsWith(short));

/** Kim Park and Kimberly Park are, and so are Sue Arden and Bob and Sue Arden. A first name or a surname alone proves nothing. */
export function isSamePerson(a: string, b: string) {
  if (a === b) return true;
  const [fewer, more] = [wordsOf(a), wordsOf(b)].sort((x, y) => x.length - y.length) as [string[], string[]];
  if (fewer.join() === more.join()) return true;
  if (fewer.length < 2 || fewer.at(-1) !== more.at(-1)) return false;
  return (
    fewer
      .slice(0, -1)
      .every(
        (given) =>
          given.length === 1 ||
          more.slice(0, -1).some((other) => isShortFor(given, other) || isShortFor(other, given)),
      ) && more.some((other) => other[0] === fewer[0]![0])
  );
}
