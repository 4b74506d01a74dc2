import type { AudioClip, Clock } from '../../services';

/** About 330 words a minute: quick reading, and faster than speech. */
const READING_MS_PER_CHARACTER = 30;
const MIN_DURATION_MS = 300;

/** Takes the place of a segment's audio, so that text appears at a pace that a reader can follow. */
export function createTextClip(clock: Clock, text: string): AudioClip {
  let remainingMs = Math.max(MIN_DURATION_MS, text.length * READING_MS_PER_CHARACTER);
  let running: { startedAt: number; cancel: () => void } | null = null;
  let resolvePlay: (() => void) | undefined;

  function pause() {
    if (!running) return;
    running.cancel();
    remainingMs -= clock.now() - running.startedAt;
    running = null;
  }

  function release() {
    pause();
    resolvePlay?.();
  }

  function resume() {
    running ??= { startedAt: clock.now(), cancel: clock.schedule(release, remainingMs) };
  }

  return {
    play: speed =>
      new Promise(resolve => {
        resolvePlay = resolve;
        remainingMs /= speed;
        resume();
      }),
    pause,
    resume,
    release,
  };
}
