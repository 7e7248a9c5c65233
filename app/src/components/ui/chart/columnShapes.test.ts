import { barsOf } from './columnShapes';

const ticks = [-67, 0, 100];
const cornerOf = (path: string) => /^M(\S+) ([\d.]+)h([\d.]+)a.*?v([\d.]+)/.exec(path)?.slice(1).map(Number);

test('gains stack up from zero with a hairline between, a loss hangs below, and a zero draws nothing', () => {
  const bars = barsOf([50, 0, 30, -20], { index: 1, slotWidth: 20 }, ticks);
  // Where the top edge starts, and its straight length across and down, inside corners of 3.
  expect(bars.map(cornerOf)).toEqual([[26, 50, 8, 43], undefined, [26, 20, 8, 23], [26, 100, 8, 13]]);
});
