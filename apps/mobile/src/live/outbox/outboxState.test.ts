import {
  addChunk,
  createEmptyOutbox,
  enqueueTurn,
  setChunkText,
  submitDraft,
  updateDraft,
  withholdTurns,
  type OutboxState,
} from './outboxState';

function addChunks(state: OutboxState, ...uris: string[]): OutboxState {
  return uris.reduce((outbox, uri) => {
    const file = { uri, name: 'chunk.m4a', mimeType: 'audio/mp4', sizeBytes: 1 };
    const speech = { startedAt: 0, endedAt: 1000, peakDb: -20 };
    return addChunk(outbox, { file, durationMs: 1000, speech }, null);
  }, state);
}

const twoChunks = addChunks(createEmptyOutbox('first-draft'), 'a', 'b');

test('a text waits for the chunks before it', () => {
  const secondOnly = setChunkText(twoChunks, 'b', 'two');
  expect(secondOnly.draft.text).toBe('');

  expect(setChunkText(secondOnly, 'a', 'one').draft).toMatchObject({ text: 'one two', chunks: [] });
});

test('a late chunk is appended to an edit', () => {
  const edited = updateDraft(setChunkText(twoChunks, 'a', 'won'), { text: 'one', isHeld: true });

  expect(setChunkText(edited, 'b', 'two').draft).toMatchObject({ text: 'one two', isHeld: true });
});

test("a submitted draft becomes a turn with the draft's id", () => {
  const state = submitDraft(setChunkText(twoChunks, 'a', 'one'), 'second-draft', 'builder');

  expect(state.turns).toEqual([
    { id: 'first-draft', text: 'one', source: 'voice', advisorId: 'builder' },
  ]);
});

test('a chunk keeps its utterance id and index when the draft before it is submitted', () => {
  const state = addChunks(submitDraft(setChunkText(twoChunks, 'a', 'one'), 'second-draft'), 'c');

  expect(state.draft.chunks.map(chunk => [chunk.utteranceId, chunk.chunkIndex])).toEqual([
    ['first-draft', 1],
    ['second-draft', 0],
  ]);
});

test('a blank draft makes no turn', () => {
  expect(submitDraft(updateDraft(twoChunks, { text: '  ' }), 'second-draft').turns).toEqual([]);
});

test('withheld turns precede the text of the draft', () => {
  const queued = enqueueTurn(setChunkText(twoChunks, 'a', 'Spoken.'), {
    id: 'turn',
    text: 'Typed.',
    source: 'typed',
  });

  expect(withholdTurns(queued)).toMatchObject({
    turns: [],
    draft: { text: 'Typed. Spoken.', isHeld: true },
  });
});
