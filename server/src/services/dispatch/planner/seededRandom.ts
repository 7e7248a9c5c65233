/** Numbers from 0 up to 1, the same for the same seed. */
export type Random = () => number;

/** A counter passed through MurmurHash3's finishing mix. */
export function seededRandom(seed: number): Random {
  // In a typed array the counter stays a machine integer, which a captured variable would not.
  const counter = Int32Array.of(Math.imul(seed, 0x2545f491));
  return () => {
    counter[0] = counter[0]! + 0x9e3779b9;
    let bits = counter[0];
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 2) / 2 ** 30;
  };
}

/** A whole number from 0 to `count - 1`. */
export const pick = (random: Random, count: number) => (random() * count) | 0;
