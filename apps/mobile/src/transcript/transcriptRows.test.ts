import { buildTurn } from '../../test/huddleRecords';
import { buildTranscriptRows } from './transcriptRows';

test('consecutive spoken turns of the user read as one', () => {
  const rows = buildTranscriptRows([
    buildTurn({ id: 'first', source: 'voice', text: 'I would ask for' }),
    buildTurn({ id: 'second', source: 'voice', text: 'ninety.' }),
  ]);
  expect(rows).toMatchObject([{ turn: { id: 'first' }, text: 'I would ask for ninety.' }]);
});

test('consecutive typed turns share a row as separate lines', () => {
  const rows = buildTranscriptRows([
    buildTurn({ id: 'first', text: 'One' }),
    buildTurn({ id: 'second', text: 'Two' }),
  ]);
  expect(rows).toMatchObject([{ text: 'One\nTwo' }]);
});

test('a shared file keeps a row of its own', () => {
  const rows = buildTranscriptRows([
    buildTurn({ id: 'text' }),
    buildTurn({ id: 'file', text: '', attachmentId: 'file' }),
  ]);
  expect(rows.map(row => row.turn.id)).toEqual(['text', 'file']);
});

test('segments from playedSegmentCount on are unspoken', () => {
  const rows = buildTranscriptRows([
    buildTurn({ speaker: 'skeptic', segments: ['One.', 'Two.', 'Three.'], playedSegmentCount: 1 }),
  ]);
  expect(rows).toMatchObject([{ text: 'One.', unspokenText: 'Two. Three.' }]);
});

test('a reply names the speaker of the turn that it answers', () => {
  const rows = buildTranscriptRows([
    buildTurn({ id: 'point', speaker: 'skeptic' }),
    buildTurn({ id: 'reply', speaker: 'builder', replyToTurnId: 'point' }),
  ]);
  expect(rows.map(row => row.replyToSpeaker)).toEqual([undefined, 'skeptic']);
});
