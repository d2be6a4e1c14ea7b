import {calculateRetryDelay} from './syncEngine';

it('doubles the retry delay from one second up to one minute', () => {
  expect(
    [0, 1, 5, 6, 2000].map(failureCount =>
      calculateRetryDelay(failureCount, 1),
    ),
  ).toEqual([1000, 2000, 32_000, 60_000, 60_000]);
});

it('halves the retry delay at the lowest jitter', () => {
  expect(calculateRetryDelay(3, 0)).toBe(4000);
});
