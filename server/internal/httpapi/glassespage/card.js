/** A status that is older than this makes the card stale. */
const STALE_AGE_MS = 5000;

const HEADLINES = {
  user: 'Your turn',
  paused: 'Paused',
  ended: 'Ended',
  idle: 'No huddle yet',
  stale: 'No signal',
};

function formatElapsedTime(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const pad = value => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(totalSeconds % 60)}`;
}

function getState(huddle) {
  if (!huddle) {
    return 'idle';
  }
  return huddle.status === 'active' ? (huddle.advisorId ?? 'user') : huddle.status;
}

/**
 * Returns what the card shows.
 * @param status The latest GlassesStatus, or undefined before the first.
 * @param ageMs The time since it arrived, or since the first request.
 */
export function describeCard(status, ageMs) {
  const isStale = ageMs > STALE_AGE_MS;
  if (!status) {
    return { state: isStale ? 'stale' : 'idle', title: 'Quintet', headline: 'Connecting…' };
  }
  const { huddle, creditBalance } = status;
  const state = isStale ? 'stale' : getState(huddle);
  const ageSeconds = Math.floor(ageMs / 1000);
  const runningSeconds = huddle?.status === 'active' ? ageSeconds : 0;
  const elapsedTime = huddle && formatElapsedTime(huddle.secondsUsed + runningSeconds);
  return {
    state,
    title: huddle?.title ?? 'Start a huddle in Quintet',
    headline: HEADLINES[state] ?? huddle.advisorName,
    isSpeaking: !(state in HEADLINES),
    elapsedTime: isStale ? `Updated ${formatElapsedTime(ageSeconds)} ago` : elapsedTime,
    credits: creditBalance === 1 ? '1 credit' : `${creditBalance} credits`,
    isLow: creditBalance <= 1,
  };
}
