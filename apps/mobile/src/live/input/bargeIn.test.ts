import { getHoldDeadline, isLouderThanEcho, NO_ECHO, updateEchoEstimate } from './bargeIn';

test('after an echo, only a louder voice holds playback', () => {
  const estimate = updateEchoEstimate(NO_ECHO, 'echo', -30);

  expect([-28, -20].map(peakDb => isLouderThanEcho(estimate, peakDb))).toEqual([false, true]);
});

test('one cough does not raise the threshold', () => {
  expect(isLouderThanEcho(updateEchoEstimate(NO_ECHO, 'nothing', -10), -30)).toBe(true);
});

test('two wordless interruptions in a row count as an echo', () => {
  const estimate = updateEchoEstimate(updateEchoEstimate(NO_ECHO, 'nothing', -30), 'nothing', -30);

  expect(isLouderThanEcho(estimate, -30)).toBe(false);
});

test('playback waits 4 s at most for the text of an interruption', () => {
  expect(getHoldDeadline(NO_ECHO, [{ startedAt: 0, endedAt: 500, peakDb: -20 }])).toBe(4500);
});
