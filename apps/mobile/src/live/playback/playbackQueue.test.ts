import type { Turn } from '@quintet/contracts';
import { createPendingTurn } from '../../../test/live/createTurn';
import {
  cancelRound,
  EMPTY_QUEUE,
  getCurrentPosition,
  listUpcomingSegments,
  receiveTurn,
  removeFinishedTurn,
  startSegment,
  type PlaybackQueue,
} from './playbackQueue';

const createQueue = (...turns: Turn[]) => turns.reduce(receiveTurn, EMPTY_QUEUE);
const playTurn = (queue: PlaybackQueue) => removeFinishedTurn(startSegment(startSegment(queue)));
const listSegmentIds = (queue: PlaybackQueue) =>
  listUpcomingSegments(queue).map(({ turnId, index }) => `${turnId}/${index}`);
const createUserTurn = (sequence: number) =>
  createPendingTurn(sequence, { speaker: 'user', status: 'played', roundId: 'next' });

test('segments come by sequence, whatever the order of arrival', () => {
  const queue = startSegment(createQueue(createPendingTurn(2), createPendingTurn(1)));

  expect(listSegmentIds(queue)).toEqual(['turn-1/1', 'turn-2/0', 'turn-2/1']);
});

test('the next turn waits while the current one can still grow', () => {
  const queue = createQueue(createPendingTurn(1, { isComplete: false }), createPendingTurn(2));

  expect(listSegmentIds(playTurn(queue))).toEqual([]);
});

test('the round is still expected between two turns', () => {
  expect(playTurn(createQueue(createPendingTurn(1))).round).toEqual({ id: 'round' });
});

test('the round is over after its last turn', () => {
  expect(playTurn(createQueue(createPendingTurn(1, { isLastInRound: true }))).round).toBeNull();
});

test('a finished turn that is emitted again does not play again', () => {
  const queue = playTurn(createQueue(createPendingTurn(1)));

  expect(listSegmentIds(receiveTurn(queue, createPendingTurn(1)))).toEqual([]);
});

test('a turn that was partly played goes on from there', () => {
  const queue = createQueue(createPendingTurn(1, { playedSegmentCount: 1 }));

  expect(getCurrentPosition(queue)).toEqual({ turnId: 'turn-1', segmentCount: 1 });
});

test('a late turn of a cancelled round is ignored', () => {
  const queue = cancelRound(createQueue(createPendingTurn(1)));

  expect(receiveTurn(queue, createPendingTurn(2))).toBe(queue);
});

test('a discarded turn leaves the queue', () => {
  const queue = createQueue(createPendingTurn(1), createPendingTurn(1, { status: 'discarded' }));

  expect(queue.turns).toEqual([]);
});

test('a user turn replaces the earlier turns with an expected round', () => {
  const queue = createQueue(createPendingTurn(1), createUserTurn(2));

  expect(queue).toMatchObject({ turns: [], round: { id: 'next' } });
});

test('a reply that arrives before its user turn is kept', () => {
  const queue = createQueue(createPendingTurn(3, { roundId: 'next' }), createUserTurn(2));

  expect(listSegmentIds(queue)).toEqual(['turn-3/0', 'turn-3/1']);
});
