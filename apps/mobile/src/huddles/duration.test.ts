import { formatDuration } from './duration';

test.each([
  [1, '1 min'],
  [130, '3 min'],
  [3600, '1 h'],
  [3601, '1 h 1 min'],
])('%i seconds read as "%s"', (secondsUsed, expected) => {
  expect(formatDuration(secondsUsed)).toBe(expected);
});
