import { createPendingTurn } from '../../test/live/createTurn';
import { applyPosition, applySnapshot, listVisibleTurns, upsertTurns } from './transcriptTurns';

const playedTurn = createPendingTurn(1, { status: 'played', playedSegmentCount: 2 });
const startedTurns = applyPosition([createPendingTurn(1), createPendingTurn(2)], {
  turnId: 'turn-1',
  segmentCount: 1,
});

test('a pending version does not replace a final one', () => {
  expect(upsertTurns([playedTurn], [createPendingTurn(1)])).toEqual([playedTurn]);
});

test('local progress survives an event that does not know of it yet', () => {
  const [turn] = upsertTurns(startedTurns, [createPendingTurn(1)]);

  expect(turn).toMatchObject({ playedSegmentCount: 1, text: 'First.' });
});

test('an equal turn keeps its identity', () => {
  expect(upsertTurns([playedTurn], [{ ...playedTurn }])[0]).toBe(playedTurn);
});

test('a snapshot removes what it no longer lists, but not what arrived after its request', () => {
  const turns = [playedTurn, createPendingTurn(2), createPendingTurn(3)];

  const result = applySnapshot(turns, [playedTurn], new Set(['turn-1', 'turn-2']));

  expect(result.map(turn => turn.id)).toEqual(['turn-1', 'turn-3']);
});

test('the playing turn is visible in full, and the turn after it not at all', () => {
  expect(listVisibleTurns(startedTurns, 'turn-1').map(turn => turn.segments)).toEqual([
    ['First.', 'Second.'],
  ]);
});

test('an interrupted turn shows only its played segments', () => {
  expect(listVisibleTurns(startedTurns).map(turn => turn.segments)).toEqual([['First.']]);
});
