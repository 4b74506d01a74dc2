import type { AdvisorId, TurnSource } from '@quintet/contracts';
import type { SpeechChunk } from '../../voice/microphone';

export interface DraftChunk extends SpeechChunk {
  utteranceId: string;
  chunkIndex: number;
  /** What the device said during the speech. Null if the user had the floor. */
  playedText: string | null;
  /** Null until the chunk is transcribed. */
  text: string | null;
}

export interface DraftState {
  /** Becomes the turn's id, so that a draft restored after a crash cannot be stored twice. */
  id: string;
  /** The user's edit and the text of every chunk before `chunks`. */
  text: string;
  /** From the first chunk that has no text yet. */
  chunks: readonly DraftChunk[];
  nextChunkIndex: number;
  /** The `Clock` time at which the last chunk's speech ended. */
  speechEndedAt: number;
  isHeld: boolean;
}

export interface OutgoingTurn {
  id: string;
  text: string;
  source: TurnSource;
  advisorId?: AdvisorId;
}

/** Everything that the user has said or typed, and that the server has not stored. */
export interface OutboxState {
  draft: DraftState;
  turns: readonly OutgoingTurn[];
}

const joinTexts = (texts: (string | null)[]) => texts.filter(Boolean).join(' ');

export function createEmptyOutbox(draftId: string): OutboxState {
  return {
    draft: {
      id: draftId,
      text: '',
      chunks: [],
      nextChunkIndex: 0,
      speechEndedAt: 0,
      isHeld: false,
    },
    turns: [],
  };
}

export function isDraftEmpty(draft: DraftState): boolean {
  return draft.text === '' && draft.chunks.length === 0;
}

export function isOutboxEmpty(state: OutboxState): boolean {
  return state.turns.length === 0 && isDraftEmpty(state.draft);
}

export function listUntranscribedChunks({ draft }: OutboxState): DraftChunk[] {
  return draft.chunks.filter(chunk => chunk.text === null);
}

export function updateDraft(state: OutboxState, change: Partial<DraftState>): OutboxState {
  return { ...state, draft: { ...state.draft, ...change } };
}

export function addChunk(
  state: OutboxState,
  chunk: SpeechChunk,
  playedText: string | null
): OutboxState {
  const { id: utteranceId, nextChunkIndex: chunkIndex, chunks, isHeld } = state.draft;
  return updateDraft(state, {
    chunks: [...chunks, { ...chunk, utteranceId, chunkIndex, playedText, text: null }],
    nextChunkIndex: chunkIndex + 1,
    speechEndedAt: chunk.speech.endedAt,
    isHeld: isHeld && !isDraftEmpty(state.draft),
  });
}

/** Text is only ever appended, in chunk order, so a late chunk cannot overwrite an edit. */
export function setChunkText(state: OutboxState, fileUri: string, text: string): OutboxState {
  const chunks = state.draft.chunks.map(chunk =>
    chunk.file.uri === fileUri ? { ...chunk, text } : chunk
  );
  const firstGapIndex = chunks.findIndex(chunk => chunk.text === null);
  const readyChunks = chunks.splice(0, firstGapIndex < 0 ? chunks.length : firstGapIndex);
  const draftText = joinTexts([state.draft.text, ...readyChunks.map(chunk => chunk.text)]);
  const isHeld = state.draft.isHeld && (draftText !== '' || chunks.length > 0);
  return updateDraft(state, { text: draftText, chunks, isHeld });
}

export function enqueueTurn(state: OutboxState, turn: OutgoingTurn): OutboxState {
  return turn.text === '' ? state : { ...state, turns: [...state.turns, turn] };
}

/** Queues the draft's text. Audio that has no text yet stays, and becomes the next turn. */
export function submitDraft(
  state: OutboxState,
  nextDraftId: string,
  advisorId?: AdvisorId
): OutboxState {
  const { id, text } = state.draft;
  return updateDraft(enqueueTurn(state, { id, text: text.trim(), source: 'voice', advisorId }), {
    id: nextDraftId,
    text: '',
    nextChunkIndex: 0,
    isHeld: false,
  });
}

export function discardDraft(state: OutboxState, nextDraftId: string): OutboxState {
  return { ...createEmptyOutbox(nextDraftId), turns: state.turns };
}

export function removeTurns(state: OutboxState, isStored: (id: string) => boolean): OutboxState {
  const turns = state.turns.filter(turn => !isStored(turn.id));
  return turns.length === state.turns.length ? state : { ...state, turns };
}

/** Turns the queue back into a draft that is sent only if the user says so. */
export function withholdTurns(state: OutboxState): OutboxState {
  const text = joinTexts([...state.turns.map(turn => turn.text), state.draft.text]);
  return { turns: [], draft: { ...state.draft, text, isHeld: true } };
}
