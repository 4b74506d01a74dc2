import { appendLevel, EMPTY_HISTORY } from './noiseFloor';
import { detectVoiceActivity, getMeterLevel } from './voiceActivity';

const INTERVAL_MS = 50;
const SYLLABLE_DB = [-18, -22, -40, -20];

const repeatLevels = (levelsDb: number[], durationMs: number) =>
  Array.from(
    { length: durationMs / INTERVAL_MS },
    (_, index) => levelsDb[index % levelsDb.length]!
  );

function detectInLevels(levelsDb: number[], since = 0) {
  const history = levelsDb
    .map((levelDb, index) => ({ time: (index + 1) * INTERVAL_MS, levelDb }))
    .reduce(appendLevel, EMPTY_HISTORY);
  return detectVoiceActivity(history, since);
}

test('speech in a quiet room is found with its start, end and peak', () => {
  const activity = detectInLevels([
    ...repeatLevels([-60], 1000),
    ...repeatLevels(SYLLABLE_DB, 600),
    ...repeatLevels([-60], 200),
  ]);

  expect(activity).toEqual({
    speech: { startedAt: 1000, endedAt: 1600, peakDb: -18 },
    silenceMs: 200,
  });
});

test('speech from the first instant does not become the noise floor', () => {
  expect(detectInLevels(repeatLevels(SYLLABLE_DB, 400)).speech).toMatchObject({ startedAt: 0 });
});

test('speech is still found after 20 s without a pause', () => {
  expect(detectInLevels(repeatLevels(SYLLABLE_DB, 20_000), 19_000).speech).not.toBeNull();
});

test('loud speech that a peak meter shows as nearly steady is still speech', () => {
  const levelsDb = [...repeatLevels([-60], 500), ...repeatLevels([-8, -10, -13, -9], 10_000)];

  expect(detectInLevels(levelsDb, 8000)).toMatchObject({ speech: { peakDb: -8 }, silenceMs: 0 });
});

test('soft syllables of fluent speech are no pause, and the silence after it is', () => {
  const levelsDb = [
    ...repeatLevels([-60], 500),
    ...repeatLevels([-25, -36, -36, -36, -36, -24], 9000),
  ];

  expect(detectInLevels([...levelsDb, ...repeatLevels([-36], 300)]).silenceMs).toBe(0);
  expect(detectInLevels([...levelsDb, ...repeatLevels([-60], 300)]).silenceMs).toBe(300);
});

test('the digital silence of a starting recorder is not the noise floor', () => {
  const levelsDb = [...repeatLevels([-100], 300), ...repeatLevels([-35], 500)];

  expect(detectInLevels(levelsDb).speech).toBeNull();
});

test('a steady loud background is the noise floor', () => {
  expect(detectInLevels(repeatLevels([-28, -25, -30, -26], 2000)).speech).toBeNull();
});

test('a background that sets in later becomes the noise floor within 3 s', () => {
  const levelsDb = [...repeatLevels([-60], 1000), ...repeatLevels([-30], 3000)];

  expect(detectInLevels(levelsDb).speech).toBeNull();
});

test('speech above a loud background is found', () => {
  const levelsDb = [...repeatLevels([-32], 2000), ...repeatLevels([-15, -18, -32], 600)];

  expect(detectInLevels(levelsDb).speech).toMatchObject({ startedAt: 2000 });
});

test('separate clicks are not speech', () => {
  expect(detectInLevels(repeatLevels([-60, -60, -10], 1500)).speech).toBeNull();
});

test('faint noise after digital silence is not speech', () => {
  const levelsDb = [-55, ...repeatLevels([-160], 1000), ...repeatLevels([-55], 500)];

  expect(detectInLevels(levelsDb).speech).toBeNull();
});

test('the meter level stays between 0 and 1', () => {
  expect([-160, 0].map(getMeterLevel)).toEqual([0, 1]);
});
