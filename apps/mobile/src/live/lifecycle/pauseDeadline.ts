export interface PauseTimes {
  activatedAt: number;
  /** The last speech, playback or touch. */
  lastActivityAt: number;
  /** Null in the foreground. */
  backgroundedAt: number | null;
}

export interface PauseDeadline {
  time: number;
  reason: 'idle' | 'background';
}

const IDLE_TIMEOUT_MS = 5 * 60_000;
const BACKGROUND_TIMEOUT_MS = 2 * 60_000;

/** Car Audio has no background limit, because a navigation app is normally in front of it. */
export function getPauseDeadline(times: PauseTimes, isCarMode: boolean): PauseDeadline {
  const idleTime = Math.max(times.lastActivityAt, times.activatedAt) + IDLE_TIMEOUT_MS;
  const backgroundTime =
    times.backgroundedAt === null || isCarMode
      ? Infinity
      : Math.max(times.backgroundedAt, times.activatedAt) + BACKGROUND_TIMEOUT_MS;
  return backgroundTime <= idleTime
    ? { time: backgroundTime, reason: 'background' }
    : { time: idleTime, reason: 'idle' };
}
