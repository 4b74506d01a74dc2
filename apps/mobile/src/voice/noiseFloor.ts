export interface LevelSample {
  time: number;
  levelDb: number;
}

export interface LevelHistory {
  samples: readonly LevelSample[];
  noiseFloorDb: number;
}

export const MIN_NOISE_FLOOR_DB = -60;
/** Speech with automatic gain is loud and nearly steady, and must never count as background. */
const MAX_NOISE_FLOOR_DB = -30;
/** The first levels lower the floor from here. */
export const EMPTY_HISTORY: LevelHistory = { samples: [], noiseFloorDb: MAX_NOISE_FLOOR_DB };

/** Longer than any chunk. */
const HISTORY_MS = 6000;
const RECENT_MS = 2000;
const STEADY_RANGE_DB = 5;
const RISE_DB_PER_MS = 0.0007;
/** A recorder reports digital silence until the microphone delivers its first frames. */
const DIGITAL_SILENCE_DB = -100;

/**
 * The floor falls at once to the quietest recent levels. It rises at once to a steady background,
 * and only slowly to anything else, since a breath comes before fluent speech can lift it far.
 */
export function appendLevel(history: LevelHistory, sample: LevelSample): LevelHistory {
  const previousSample = history.samples.at(-1);
  if (!previousSample && sample.levelDb <= DIGITAL_SILENCE_DB) return history;

  const samples = [
    ...history.samples.filter(({ time }) => time > sample.time - HISTORY_MS),
    sample,
  ];
  const recentLevelsDb = samples
    .filter(({ time }) => time > sample.time - RECENT_MS)
    .map(({ levelDb }) => levelDb)
    .sort((a, b) => a - b);
  const getPercentileDb = (percent: number) =>
    recentLevelsDb[Math.floor((recentLevelsDb.length * percent) / 100)] ?? sample.levelDb;

  const isSteady = getPercentileDb(95) - getPercentileDb(5) < STEADY_RANGE_DB;
  const elapsedMs = sample.time - (previousSample ?? sample).time;
  const ceilingDb = isSteady ? Infinity : history.noiseFloorDb + elapsedMs * RISE_DB_PER_MS;
  const floorDb = Math.min(getPercentileDb(5), ceilingDb, MAX_NOISE_FLOOR_DB);
  return { samples, noiseFloorDb: Math.max(floorDb, MIN_NOISE_FLOOR_DB) };
}
