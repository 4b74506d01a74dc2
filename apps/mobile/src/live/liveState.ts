import type { AdvisorId, ErrorCode, Huddle, PauseReason, Turn } from '@quintet/contracts';

export type LivePhase =
  /** Loading the huddle, or waiting for the server to resume it. */
  | { name: 'opening' }
  /** The huddle could not be loaded. */
  | { name: 'failed'; code: ErrorCode | 'network' }
  /** Recording and typing go on while `isConnected` is false. */
  | { name: 'active'; isConnected: boolean }
  /** `resumeFailure` says why the last resume failed. */
  | { name: 'paused'; reason: PauseReason; resumeFailure: ErrorCode | 'network' | null }
  | { name: 'ended' };

export type Activity =
  /** The user has the floor and the microphone is closed. */
  | { name: 'waiting' }
  | { name: 'listening' }
  | { name: 'transcribing' }
  /** `advisorId` is null until the first responder is chosen. */
  | { name: 'thinking'; advisorId: AdvisorId | null }
  | { name: 'speaking'; advisorId: AdvisorId; nextAdvisorId: AdvisorId | null };

/** The user's turn before it is submitted. */
export interface Draft {
  text: string;
  /** Recorded audio whose text has not arrived. */
  pendingAudioMs: number;
  /** Some of that audio failed to upload and waits on the device. */
  isWaitingToSend: boolean;
  /** The draft waits for `submitDraft`, because the user edited it or it outlived its huddle. */
  isHeld: boolean;
}

/** A submitted user turn that the server has not confirmed. Its Turn will have the same id. */
export interface QueuedTurn {
  id: string;
  text: string;
}

export type TextOnlyReason = 'setting' | 'microphone_denied' | 'no_transcription';

export type TalkState = 'idle' | 'held' | 'toggled';

export interface LiveState {
  phase: LivePhase;
  /** `end` is waiting for the server. The phase is `paused` meanwhile. */
  isEnding: boolean;
  huddle: Huddle | null;
  /** The `Clock` time at which `huddle.secondsUsed` was current. */
  huddleReceivedAt: number;
  /**
   * The transcript by `sequence`: played turns and the turn that is playing, whose segments from
   * `playedSegmentCount` on are not yet spoken. An unchanged turn keeps its object identity.
   */
  turns: readonly Turn[];
  hasOlderTurns: boolean;
  queuedTurns: readonly QueuedTurn[];
  draft: Draft | null;
  activity: Activity;
  talkState: TalkState;
  /** The advisor who will answer the next user turn. */
  askedAdvisorId: AdvisorId | null;
  /** Why the microphone is unused. Null if the user can talk. */
  textOnlyReason: TextOnlyReason | null;
  /** False if replies are only displayed: text-only mode, no voice service, or a voice failure. */
  isVoiceAudible: boolean;
  isOpenMic: boolean;
  /** "Let me finish": the turn ends only when the user says or taps done. */
  isManualEndOfTurn: boolean;
  /** Three chunks in a row have failed. */
  isConnectionSlow: boolean;
  /** Car Audio: the microphone waits for the word "resume" after a spoken pause. */
  isListeningForResume: boolean;
  /** The browser needs a gesture before it plays audio. Call `unblockPlayback` from one. */
  isPlaybackBlocked: boolean;
}
