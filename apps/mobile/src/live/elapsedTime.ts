import type { LiveState } from './liveState';

/** The huddle's active time at the `Clock` time `now`. It advances only while the huddle is live. */
export function getElapsedSeconds(
  state: Pick<LiveState, 'phase' | 'huddle' | 'huddleReceivedAt'>,
  now: number
): number {
  if (!state.huddle) return 0;
  if (state.phase.name !== 'active') return state.huddle.secondsUsed;
  return state.huddle.secondsUsed + Math.max(0, Math.floor((now - state.huddleReceivedAt) / 1000));
}

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats as `m:ss`, or as `h:mm:ss` from one hour on. */
export function formatElapsedTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
