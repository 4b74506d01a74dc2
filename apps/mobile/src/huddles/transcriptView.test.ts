import { buildTurn } from '../../test/huddleRecords';
import { selectVisibleRows, type TranscriptView } from './transcriptView';

const TURNS = (['user', 'skeptic', 'user', 'user', 'builder', 'skeptic'] as const).map(
  (speaker, index) => buildTurn({ id: `turn-${index}`, sequence: index * 2, speaker })
);

const listRowIds = (view: TranscriptView) =>
  selectVisibleRows(TURNS, view).rows.map(row => row.turn.id);

test('a speaker filter keeps that speaker’s turns in order', () => {
  expect(listRowIds({ name: 'speaker', speaker: 'skeptic' })).toEqual(['turn-1', 'turn-5']);
});

test('a link starts the list at its turn', () => {
  const view = { name: 'linkedTurn', turnId: 'turn-4', earlierRowCount: 0 } as const;
  expect(listRowIds(view)).toEqual(['turn-4', 'turn-5']);
  expect(selectVisibleRows(TURNS, view).hasEarlierRows).toBe(true);
});

test('a link to a merged user turn selects the row that holds it', () => {
  const view = { name: 'linkedTurn', turnId: 'turn-3', earlierRowCount: 0 } as const;
  expect(selectVisibleRows(TURNS, view).linkedRow?.turn.id).toBe('turn-2');
});

test('earlier rows end at the start of the transcript', () => {
  const view = { name: 'linkedTurn', turnId: 'turn-4', earlierRowCount: 10 } as const;
  expect(selectVisibleRows(TURNS, view)).toMatchObject({
    rows: { length: 5 },
    hasEarlierRows: false,
  });
});

test('a link to a turn that no longer exists shows the whole transcript', () => {
  expect(listRowIds({ name: 'linkedTurn', turnId: 'gone', earlierRowCount: 0 })).toHaveLength(5);
});
