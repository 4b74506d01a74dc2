import type { Clock } from '../services';

/** Longer than any chunk, whose speech is looked up when the chunk is cut. */
const RETENTION_MS = 10_000;

/** What the device has said lately, for telling its echo from the user's speech. */
export interface OutputLog {
  /** Records that `text` is audible until the returned function is called. */
  begin(text: string): () => void;
  /** Null if nothing was audible after `time`. */
  getTextSince(time: number): string | null;
}

export function createOutputLog(clock: Clock): OutputLog {
  let entries: { text: string; endedAt: number }[] = [];
  const listEntriesSince = (time: number) => entries.filter(entry => entry.endedAt > time);
  return {
    begin(text) {
      const entry = { text, endedAt: Infinity };
      entries = [...listEntriesSince(clock.now() - RETENTION_MS), entry];
      return () => {
        entry.endedAt = clock.now();
      };
    },
    getTextSince(time) {
      const texts = listEntriesSince(time).map(entry => entry.text);
      return texts.length > 0 ? texts.join(' ') : null;
    },
  };
}
