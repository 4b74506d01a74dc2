import type { PlaybackPosition, Turn } from '@quintet/contracts';

export interface PlaybackQueue {
  /** The advisor turns that have not finished playing, by `sequence`. The first is current. */
  turns: readonly Turn[];
  /** The segments of the current turn whose playback has started. */
  startedSegmentCount: number;
  /** Turns up to this `sequence` are finished, or were replaced by a user turn. */
  lastSequence: number;
  /** The round that is playing or expected. Its id is null until one of its turns arrives. */
  round: { id: string | null } | null;
  /** Rounds whose turns no longer play, although they may still arrive. */
  cancelledRoundIds: readonly string[];
}

export interface Segment {
  turnId: string;
  index: number;
  text: string;
}

export const EMPTY_QUEUE: PlaybackQueue = {
  turns: [],
  startedSegmentCount: 0,
  lastSequence: -1,
  round: null,
  cancelledRoundIds: [],
};

function replaceTurns(queue: PlaybackQueue, turns: readonly Turn[]): PlaybackQueue {
  const isSameTurnCurrent = turns[0]?.id === queue.turns[0]?.id;
  return {
    ...queue,
    turns,
    startedSegmentCount: isSameTurnCurrent
      ? queue.startedSegmentCount
      : (turns[0]?.playedSegmentCount ?? 0),
  };
}

/** The server discards every pending turn before a user turn, and starts a round. */
function receiveUserTurn(queue: PlaybackQueue, turn: Turn): PlaybackQueue {
  const laterTurns = queue.turns.filter(({ sequence }) => sequence > turn.sequence);
  const round = laterTurns.length > 0 ? queue.round : { id: turn.roundId };
  return { ...replaceTurns(queue, laterTurns), lastSequence: turn.sequence, round };
}

export function receiveTurn(queue: PlaybackQueue, turn: Turn): PlaybackQueue {
  if (turn.sequence <= queue.lastSequence) return queue;
  if (turn.speaker === 'user') return receiveUserTurn(queue, turn);

  const otherTurns = queue.turns.filter(({ id }) => id !== turn.id);
  const isQueued = otherTurns.length < queue.turns.length;
  const isNew = turn.status === 'pending' && !queue.cancelledRoundIds.includes(turn.roundId);
  if (!isQueued && !isNew) return queue;
  if (turn.status === 'discarded') return replaceTurns(queue, otherTurns);
  const turns = [...otherTurns, turn].sort((a, b) => a.sequence - b.sequence);
  return { ...replaceTurns(queue, turns), round: { id: turn.roundId } };
}

export function expectRound(queue: PlaybackQueue, roundId: string | null): PlaybackQueue {
  return { ...queue, round: { id: roundId } };
}

export function cancelRound(queue: PlaybackQueue): PlaybackQueue {
  const roundId = queue.round?.id;
  return {
    ...replaceTurns(queue, []),
    round: null,
    cancelledRoundIds: roundId ? [...queue.cancelledRoundIds, roundId] : queue.cancelledRoundIds,
  };
}

export function startSegment(queue: PlaybackQueue): PlaybackQueue {
  return { ...queue, startedSegmentCount: queue.startedSegmentCount + 1 };
}

/** Call while no segment plays. Removes the current turn if it has no segment left. */
export function removeFinishedTurn(queue: PlaybackQueue): PlaybackQueue {
  const [turn, ...laterTurns] = queue.turns;
  if (!turn?.isComplete || queue.startedSegmentCount < turn.segments.length) return queue;
  const isRoundOver = turn.isLastInRound && laterTurns.length === 0;
  return removeFinishedTurn({
    ...replaceTurns(queue, laterTurns),
    lastSequence: turn.sequence,
    round: isRoundOver ? null : queue.round,
  });
}

/** The segments that have not started, in playback order, up to the first unfinished turn's end. */
export function listUpcomingSegments(queue: PlaybackQueue): Segment[] {
  const incompleteIndex = queue.turns.findIndex(turn => !turn.isComplete);
  return queue.turns
    .slice(0, incompleteIndex < 0 ? undefined : incompleteIndex + 1)
    .flatMap(turn => turn.segments.map((text, index) => ({ turnId: turn.id, index, text })))
    .slice(queue.startedSegmentCount);
}

export function getCurrentPosition(queue: PlaybackQueue): PlaybackPosition | null {
  const [turn] = queue.turns;
  return turn ? { turnId: turn.id, segmentCount: queue.startedSegmentCount } : null;
}
