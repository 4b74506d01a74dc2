import type { ResumeListener } from '../../car/resumeListener';
import type { SpokenCommand } from '../../car/spokenCommands';
import type { Services } from '../../services';
import { createMicrophone, type SpeechChunk } from '../../voice/microphone';
import type { OutputLog } from '../../voice/outputLog';
import type { LivePreferences } from '../liveSession';
import type { Outbox } from '../outbox/outbox';
import { addChunk, updateDraft, type DraftChunk } from '../outbox/outboxState';
import { getAudioMode, type AudioMode } from './audioMode';
import { createMicrophoneAccess } from './microphoneAccess';
import { createSpeechFilter } from './speechFilter';
import { createUserTurn, type UserTurnCommands, type UserTurnState } from './userTurn';

export interface InputState extends AudioMode, UserTurnState {
  /** Null while the permission dialog is open. */
  usesMicrophone: boolean | null;
  isHearingSpeech: boolean;
  /** The user is talking, or may be. */
  isHoldingPlayback: boolean;
}

export interface Input {
  readonly commands: UserTurnCommands;
  getState(): InputState;
  update(isActive: boolean): void;
  receiveText(chunk: DraftChunk, text: string): void;
  setInForeground(isInForeground: boolean): void;
}

interface InputOptions {
  services: Pick<Services, 'clock' | 'files' | 'permissions' | 'recorder'>;
  outbox: Outbox;
  outputLog: OutputLog;
  resumeListener: ResumeListener;
  getPreferences: () => LivePreferences;
  isRoundUnderway: () => boolean;
  onInterrupt: () => void;
  onCommand: (command: SpokenCommand) => void;
  onLevel: (level: number) => void;
  onChange: () => void;
}

/** The user's side of the conversation: opens the microphone, and routes what it hears. */
export function createInput(options: InputOptions): Input {
  const { services, outbox, resumeListener, getPreferences, onChange } = options;
  const access = createMicrophoneAccess(services.permissions, onChange);
  const filter = createSpeechFilter(services.clock, outbox, onChange);
  const microphone = createMicrophone({
    ...options,
    onChunk: handleChunk,
    onStartFailure: () => access.recordFailure(),
  });
  const userTurn = createUserTurn({ ...options, clock: services.clock, microphone });
  let needsMicrophone = false;
  let isAwaitingText = false;

  function handleChunk(chunk: SpeechChunk) {
    const outputText = options.outputLog.getTextSince(chunk.speech.startedAt);
    if (resumeListener.acceptChunk(chunk, outputText)) return;
    const playedText = outputText ?? (options.isRoundUnderway() ? '' : null);
    outbox.apply(state => addChunk(state, chunk, playedText));
  }

  function requestAccess(isActive: boolean) {
    const wasNeeded = needsMicrophone;
    needsMicrophone = isActive && getAudioMode(getPreferences(), null).textOnlyReason === null;
    if (needsMicrophone && !wasNeeded) access.request();
  }

  return {
    commands: userTurn.commands,

    getState() {
      const status = access.getStatus();
      const mode = getAudioMode(getPreferences(), status);
      return {
        ...mode,
        ...userTurn.getState(),
        usesMicrophone: mode.textOnlyReason ? false : status && true,
        isHearingSpeech: microphone.getState().speechPeakDb !== null,
        isHoldingPlayback: isAwaitingText || userTurn.hasFloor(),
      };
    },

    update(isActive) {
      requestAccess(isActive);
      const { isCarMode } = getPreferences();
      const { textOnlyReason, isOpenMic } = getAudioMode(getPreferences(), access.getStatus());
      userTurn.update({ isActive, canTalk: textOnlyReason === null, isOpenMic, isCarMode });
      const isTalking = isActive && (isOpenMic || userTurn.getState().talkState !== 'idle');
      const isRequired = isTalking || resumeListener.isListening();
      microphone.setOpen(isRequired && access.getStatus() === 'granted');
      isAwaitingText = isActive && filter.update(microphone.getState().speechPeakDb);
      if (!isActive) filter.reset();
    },

    receiveText(chunk, text) {
      const previousText = outbox.getState().draft.text;
      filter.receiveText(chunk, text);
      // A driver cannot submit a held draft, so it goes out with the next words.
      const { draft } = outbox.getState();
      if (getPreferences().isCarMode && draft.isHeld && draft.text !== previousText) {
        outbox.apply(state => updateDraft(state, { isHeld: false }));
      }
    },

    setInForeground(isInForeground) {
      if (isInForeground && needsMicrophone && access.getStatus() === 'denied') access.request();
      // A locked screen never reports that the finger has left the button.
      if (!isInForeground) userTurn.commands.releaseTalk();
    },
  };
}
