import { axisTicks } from './axisTicks';

test.each([
  [[], [0, 1]],
  [[3], [0, 1, 2, 3]],
  [[131_000], [0, 50_000, 100_000, 150_000]],
  [
    [-4000, 11_000],
    [-5000, 0, 5000, 10_000, 15_000],
  ],
  [[-200], [-200, -150, -100, -50, 0]],
])('the axis for %j is %j', (values, ticks) => {
  expect(axisTicks(values)).toEqual(ticks);
});
