import { MIN_NOISE_FLOOR_DB, type LevelHistory } from './noiseFloor';

export interface Speech {
  startedAt: number;
  endedAt: number;
  peakDb: number;
}

export interface VoiceActivity {
  /** Null if no sound was long enough to be a word. */
  speech: Speech | null;
  /** The time since any sound above the threshold. Infinite if there was none. */
  silenceMs: number;
}

const SPEECH_MARGIN_DB = 10;
/** A shorter sound is a click. */
const MIN_SPEECH_MS = 80;
/** A longer gap between samples is the recorder restarting, and not the duration of a sound. */
const MAX_SAMPLE_MS = 60;

/**
 * Judges every sample after `since` against the present noise floor. Speech that began with the
 * recording is therefore found as soon as the first gap between words shows the floor.
 */
export function detectVoiceActivity(history: LevelHistory, since: number): VoiceActivity {
  const thresholdDb = history.noiseFloorDb + SPEECH_MARGIN_DB;
  let now = since;
  let soundMs = 0;
  let lastSoundAt = -Infinity;
  let peakDb = -Infinity;
  let startedAt: number | null = null;
  for (const { time, levelDb } of history.samples.filter(sample => sample.time > since)) {
    if (levelDb > thresholdDb) {
      soundMs += Math.min(time - now, MAX_SAMPLE_MS);
      lastSoundAt = time;
      peakDb = Math.max(peakDb, levelDb);
      if (soundMs >= MIN_SPEECH_MS) startedAt ??= time - soundMs;
    } else {
      soundMs = 0;
    }
    now = time;
  }
  return {
    speech: startedAt === null ? null : { startedAt, endedAt: lastSoundAt, peakDb },
    silenceMs: now - lastSoundAt,
  };
}

const METER_RANGE_DB = 45;

/** Maps dBFS to the range from 0 to 1, for display. */
export function getMeterLevel(levelDb: number): number {
  return Math.min(1, Math.max(0, (levelDb - MIN_NOISE_FLOOR_DB) / METER_RANGE_DB));
}
