import type { AdvisorId } from '@quintet/contracts';
import { v4 as createUuid } from 'uuid';
import { parseSpokenCommand, type SpokenCommand } from '../../car/spokenCommands';
import { createTimer } from '../../common/timer';
import type { Clock } from '../../services';
import type { Microphone } from '../../voice/microphone';
import { removeDonePhrase } from '../../voice/sentence';
import type { LiveSession } from '../liveSession';
import type { LiveState } from '../liveState';
import type { Outbox } from '../outbox/outbox';
import {
  discardDraft,
  enqueueTurn,
  submitDraft,
  updateDraft,
  type DraftState,
} from '../outbox/outboxState';
import { getEndOfTurnSilenceMs, type EndOfTurnMode } from './endOfTurn';
import { IDLE_BUTTON, pressButton, releaseButton } from './talkButton';

export type UserTurnState = Pick<LiveState, 'talkState' | 'askedAdvisorId' | 'isManualEndOfTurn'>;

export type UserTurnCommands = Pick<
  LiveSession,
  | 'pressTalk'
  | 'releaseTalk'
  | 'setManualEndOfTurn'
  | 'editDraft'
  | 'submitDraft'
  | 'discardDraft'
  | 'sendText'
  | 'askAdvisor'
>;

export interface UserTurnConditions {
  isActive: boolean;
  canTalk: boolean;
  isOpenMic: boolean;
  isCarMode: boolean;
}

export interface UserTurn {
  readonly commands: UserTurnCommands;
  getState(): UserTurnState;
  /** The user is in the middle of a turn, so the panel waits. */
  hasFloor(): boolean;
  /** Interrupts the panel for real words, and submits the draft when the turn has ended. */
  update(conditions: UserTurnConditions): void;
}

interface UserTurnOptions {
  clock: Clock;
  microphone: Microphone;
  outbox: Outbox;
  onInterrupt: () => void;
  onCommand: (command: SpokenCommand) => void;
  onChange: () => void;
}

const hasWords = (draft: DraftState) => draft.text !== '' && !draft.isHeld;

/** Decides when the user's turn begins and ends. */
export function createUserTurn(options: UserTurnOptions): UserTurn {
  const { clock, microphone, outbox, onChange } = options;
  const silenceTimer = createTimer(clock, onChange);
  let conditions = { isActive: false, canTalk: false, isOpenMic: false, isCarMode: false };
  let button = IDLE_BUTTON;
  let mode: EndOfTurnMode = 'adaptive';
  let askedAdvisorId: AdvisorId | null = null;

  function takeAskedAdvisorId() {
    const advisorId = askedAdvisorId ?? undefined;
    askedAdvisorId = null;
    return advisorId;
  }

  function submit() {
    mode = 'adaptive';
    const advisorId = outbox.getState().draft.text.trim() ? takeAskedAdvisorId() : undefined;
    outbox.apply(state => submitDraft(state, createUuid(), advisorId));
  }

  function discard() {
    outbox.apply(state => discardDraft(state, createUuid()));
  }

  function requestEnd() {
    mode = 'requested';
    microphone.flush();
  }

  function isAllSpeechTranscribed() {
    const { speechPeakDb, isSavingSpeech } = microphone.getState();
    const isSpeaking = mode === 'requested' ? isSavingSpeech : speechPeakDb !== null;
    return button.state === 'idle' && !isSpeaking && outbox.getState().draft.chunks.length === 0;
  }

  function submitAfterSilence({ text, speechEndedAt }: DraftState) {
    const textBeforeDone = mode === 'manual' ? removeDonePhrase(text) : null;
    if (textBeforeDone !== null) {
      outbox.apply(state => updateDraft(state, { text: textBeforeDone }));
      return submit();
    }
    const silenceMs = getEndOfTurnSilenceMs(text, conditions.isOpenMic ? mode : 'requested');
    const remainingMs = speechEndedAt + silenceMs - clock.now();
    if (silenceMs === 0 || remainingMs <= 0) submit();
    else if (remainingMs < Infinity) silenceTimer.start(remainingMs);
  }

  function update(newConditions: UserTurnConditions) {
    conditions = newConditions;
    silenceTimer.cancel();
    if (!conditions.isActive || !conditions.canTalk) button = IDLE_BUTTON;
    if (!conditions.isActive || !conditions.isOpenMic) mode = 'adaptive';
    if (!conditions.isActive) return;

    const { draft } = outbox.getState();
    const command = conditions.isCarMode ? parseSpokenCommand(draft.text) : null;
    if (hasWords(draft) && !command) options.onInterrupt();
    if (!isAllSpeechTranscribed()) return;
    if (!hasWords(draft)) {
      if (mode === 'requested') mode = 'adaptive';
    } else if (command) {
      discard();
      options.onCommand(command);
    } else {
      submitAfterSilence(draft);
    }
  }

  const commands: UserTurnCommands = {
    pressTalk() {
      if (!conditions.isActive || !conditions.canTalk) return;
      options.onInterrupt();
      const isNewTurn = button.state === 'idle';
      button = pressButton(button, clock.now(), conditions.isOpenMic);
      if (isNewTurn) outbox.apply(state => updateDraft(state, { isHeld: false }));
      onChange();
    },
    releaseTalk() {
      if (button.state !== 'held') return;
      button = releaseButton(button, clock.now());
      if (conditions.isOpenMic) requestEnd();
      onChange();
    },
    setManualEndOfTurn(isEnabled) {
      if (isEnabled) mode = 'manual';
      else if (mode === 'manual') requestEnd();
      onChange();
    },
    editDraft: text => outbox.apply(state => updateDraft(state, { text, isHeld: true })),
    submitDraft() {
      options.onInterrupt();
      submit();
    },
    discardDraft: discard,
    sendText(text) {
      if (text.trim() === '') return;
      options.onInterrupt();
      const turn = { id: createUuid(), text: text.trim(), advisorId: takeAskedAdvisorId() };
      outbox.apply(state => enqueueTurn(state, { ...turn, source: 'typed' }));
    },
    askAdvisor(advisorId) {
      askedAdvisorId = advisorId;
      onChange();
    },
  };

  return {
    commands,
    getState: () => ({
      talkState: button.state,
      askedAdvisorId,
      isManualEndOfTurn: mode === 'manual',
    }),
    hasFloor: () =>
      button.state !== 'idle' || mode === 'manual' || hasWords(outbox.getState().draft),
    update,
  };
}
