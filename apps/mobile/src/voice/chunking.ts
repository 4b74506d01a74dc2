import type { VoiceActivity } from './voiceActivity';

/** Leaves room under the limit of 5 s for one level interval and the cut itself. */
const MAX_CHUNK_MS = 4750;
/** About 200 ms of silence, of which the last loud level's interval hides up to 35 ms. */
const PAUSE_MS = 170;
/** From this duration on a gap between words is enough, to avoid a cut inside a word. */
const LONG_CHUNK_MS = 3800;
const WORD_GAP_MS = 40;
/** Silence is cut off after this duration, so that speech which starts late has room. */
const SILENT_CHUNK_MS = 2500;

/** A phone's recorder loses about 100 ms on each cut, so every cut but the last resort is silent. */
export function shouldCutChunk(durationMs: number, { speech, silenceMs }: VoiceActivity): boolean {
  if (durationMs >= MAX_CHUNK_MS) return true;
  if (!speech) return durationMs >= SILENT_CHUNK_MS && silenceMs >= PAUSE_MS;
  return silenceMs >= (durationMs >= LONG_CHUNK_MS ? WORD_GAP_MS : PAUSE_MS);
}
