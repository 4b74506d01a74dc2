import { shouldCutChunk } from './chunking';

const speech = { startedAt: 0, endedAt: 0, peakDb: -20 };

test('speech is cut after a pause of 200 ms, and not in a shorter gap', () => {
  expect(shouldCutChunk(1000, { speech, silenceMs: 150 })).toBe(false);
  expect(shouldCutChunk(1000, { speech, silenceMs: 200 })).toBe(true);
});

test('a long chunk is cut in the first gap between words', () => {
  expect(shouldCutChunk(4000, { speech, silenceMs: 0 })).toBe(false);
  expect(shouldCutChunk(4000, { speech, silenceMs: 50 })).toBe(true);
});

test('speech without a gap is cut before 5 s', () => {
  expect(shouldCutChunk(4800, { speech, silenceMs: 0 })).toBe(true);
});

test('silence is cut off in time to leave room for speech', () => {
  expect(shouldCutChunk(1000, { speech: null, silenceMs: Infinity })).toBe(false);
  expect(shouldCutChunk(2500, { speech: null, silenceMs: Infinity })).toBe(true);
});

test('a sound that may be the onset of speech postpones that cut', () => {
  expect(shouldCutChunk(2500, { speech: null, silenceMs: 0 })).toBe(false);
});
