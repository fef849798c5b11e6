import { getReconnectDelayMs, getRetryDelayMs } from './retrySchedule';

it.each([
  [1, 30_000],
  [2, 120_000],
  [3, 600_000],
  [4, null],
])('after %i failures the retry delay is %s', (failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});

it.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [3, 1, 8000],
  [2000, 1, 60_000],
])('after %i failures with jitter %i the reconnect delay is %i ms', (count, jitter, expected) => {
  expect(getReconnectDelayMs(count, jitter)).toBe(expected);
});
