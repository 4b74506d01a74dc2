import type { AdvisorId, Turn } from '@quintet/contracts';
import { shallow } from 'zustand/vanilla/shallow';
import type { ConnectionState } from './connection/connectionStore';
import type { InputState } from './input/input';
import type { Activity, Draft, LiveState } from './liveState';
import { isDraftEmpty, listUntranscribedChunks, type OutboxState } from './outbox/outboxState';
import { isConnectionSlow, type UploadSchedule } from './outbox/uploadSchedule';
import type { PlaybackState } from './playback/playback';
import { listVisibleTurns } from './transcriptTurns';

export interface SessionParts {
  connection: ConnectionState;
  input: InputState;
  outbox: OutboxState;
  uploadSchedule: UploadSchedule;
  playback: PlaybackState;
  turns: readonly Turn[];
  hasOlderTurns: boolean;
  isListeningForResume: boolean;
}

function getAdvisorId(turn: Turn | undefined): AdvisorId | null {
  return !turn || turn.speaker === 'user' ? null : turn.speaker;
}

function selectActivity({ connection, input, outbox, playback }: SessionParts): Activity {
  if (connection.phase.name !== 'active') return { name: 'waiting' };
  const { round, turns, startedSegmentCount } = playback.queue;
  // Without a connection no further segment starts, so the round is at a standstill.
  if (round && connection.phase.isConnected && !input.isHoldingPlayback) {
    const advisorId = getAdvisorId(turns[0]);
    if (!advisorId || startedSegmentCount === 0) return { name: 'thinking', advisorId };
    return { name: 'speaking', advisorId, nextAdvisorId: getAdvisorId(turns[1]) };
  }
  const isTalking = input.talkState !== 'idle' || input.isManualEndOfTurn;
  if (isTalking || (input.isOpenMic && input.isHearingSpeech)) return { name: 'listening' };
  if (input.isHearingSpeech || outbox.draft.chunks.length > 0) return { name: 'transcribing' };
  if (outbox.turns.length > 0) return { name: 'thinking', advisorId: null };
  return { name: input.isOpenMic ? 'listening' : 'waiting' };
}

function selectDraft({ connection, outbox, uploadSchedule }: SessionParts): Draft | null {
  const { draft } = outbox;
  if (isDraftEmpty(draft) && !draft.isHeld) return null;
  const chunks = listUntranscribedChunks(outbox);
  return {
    text: draft.text,
    pendingAudioMs: chunks.reduce((sum, chunk) => sum + chunk.durationMs, 0),
    isWaitingToSend: chunks.some(chunk => chunk.file.uri in uploadSchedule.failures),
    isHeld: draft.isHeld || connection.phase.name !== 'active',
  };
}

function keepIfEqual<Value>(previous: Value | undefined, value: Value): Value {
  return previous !== undefined && shallow(previous, value) ? previous : value;
}

/** Whatever equals its counterpart in `previous` keeps that identity, which saves renders. */
export function selectLiveState(parts: SessionParts, previous?: LiveState): LiveState {
  const { input, playback } = parts;
  return keepIfEqual(previous, {
    ...parts.connection,
    turns: keepIfEqual(previous?.turns, listVisibleTurns(parts.turns, playback.queue.turns[0]?.id)),
    hasOlderTurns: parts.hasOlderTurns,
    queuedTurns: parts.outbox.turns,
    draft: keepIfEqual(previous?.draft, selectDraft(parts)),
    activity: keepIfEqual(previous?.activity, selectActivity(parts)),
    talkState: input.talkState,
    askedAdvisorId: input.askedAdvisorId,
    textOnlyReason: input.textOnlyReason,
    isVoiceAudible: input.hasVoice && !playback.isVoiceFailing,
    isOpenMic: input.isOpenMic,
    isManualEndOfTurn: input.isManualEndOfTurn,
    isConnectionSlow: isConnectionSlow(parts.uploadSchedule),
    isListeningForResume: parts.isListeningForResume,
    isPlaybackBlocked: playback.isBlocked,
  });
}
