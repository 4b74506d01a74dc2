import type { PlaybackPosition, Turn } from '@quintet/contracts';

/** A response and an event can overtake each other, so a turn never goes back to an older state. */
function isOutdated(received: Turn, known: Turn): boolean {
  if (received.status !== 'pending') return false;
  return known.status !== 'pending' || received.segments.length < known.segments.length;
}

/** The server learns of playback one trip later than this device. */
function keepProgress(received: Turn, known: Turn): Turn {
  return received.status === 'pending' ? setProgress(received, known.playedSegmentCount) : received;
}

function setProgress(turn: Turn, playedSegmentCount: number): Turn {
  if (playedSegmentCount <= turn.playedSegmentCount) return turn;
  const text = turn.segments.slice(0, playedSegmentCount).join(' ');
  return { ...turn, playedSegmentCount, text };
}

function mergeTurn(received: Turn, known: Turn | undefined): Turn {
  if (!known) return received;
  if (isOutdated(received, known)) return known;
  const merged = keepProgress(received, known);
  // An unchanged turn keeps its identity, so that its row does not render again.
  return JSON.stringify(merged) === JSON.stringify(known) ? known : merged;
}

const bySequence = (a: Turn, b: Turn) => a.sequence - b.sequence;

export function upsertTurns(turns: readonly Turn[], receivedTurns: readonly Turn[]): Turn[] {
  const turnsById = new Map(turns.map(turn => [turn.id, turn]));
  for (const turn of receivedTurns) turnsById.set(turn.id, mergeTurn(turn, turnsById.get(turn.id)));
  return [...turnsById.values()].sort(bySequence);
}

/** Replaces the turns that were known when `snapshot` was requested, and keeps later arrivals. */
export function applySnapshot(
  turns: readonly Turn[],
  snapshot: readonly Turn[],
  knownIds: ReadonlySet<string>
): Turn[] {
  const snapshotIds = new Set(snapshot.map(turn => turn.id));
  const keptTurns = turns.filter(turn => snapshotIds.has(turn.id) || !knownIds.has(turn.id));
  return upsertTurns(keptTurns, snapshot);
}

export function applyPosition(turns: readonly Turn[], position: PlaybackPosition): Turn[] {
  return turns.map(turn =>
    turn.id === position.turnId ? setProgress(turn, position.segmentCount) : turn
  );
}

const cutTurns = new WeakMap<Turn, Turn>();

function cutToPlayedSegments(turn: Turn): Turn {
  const segments = turn.segments.slice(0, turn.playedSegmentCount);
  const cutTurn = cutTurns.get(turn) ?? { ...turn, segments, status: 'played', isComplete: true };
  cutTurns.set(turn, cutTurn);
  return cutTurn;
}

/** A pending turn that no longer plays shows as the server will store it. */
export function listVisibleTurns(turns: readonly Turn[], currentTurnId?: string): Turn[] {
  return turns.flatMap(turn => {
    if (turn.status === 'played') return turn;
    if (turn.status === 'discarded' || turn.playedSegmentCount === 0) return [];
    return turn.id === currentTurnId ? turn : cutToPlayedSegments(turn);
  });
}
