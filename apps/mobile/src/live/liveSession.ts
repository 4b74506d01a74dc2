import type { AdvisorId, Capabilities, Huddle, Settings } from '@quintet/contracts';
import type { StoreApi } from 'zustand/vanilla';
import type { LiveState } from './liveState';

type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface LivePreferences {
  settings: Settings;
  capabilities: Capabilities;
  creditBalance: number;
  /** Car Audio: open mic, spoken commands and notices, and no pause in the background. */
  isCarMode: boolean;
}

/** One huddle on this device. Commands never throw: a failure shows in the state. */
export interface LiveSession {
  readonly huddleId: string;
  readonly store: ReadonlyStore<LiveState>;
  /** The microphone level from 0 to 1, apart from `store` because it changes many times a second. */
  readonly levelStore: ReadonlyStore<number>;

  /** Loads the huddle without resuming it. It goes live only if this client is its audio device. */
  load(): Promise<void>;
  /** Goes live with a huddle that this client has just created or resumed. */
  start(huddle: Huddle): Promise<void>;
  /** Loads the huddle if necessary, and makes this client its audio device. */
  resume(): Promise<void>;
  pause(): Promise<void>;
  /** Resolves to false if the server could not be reached. The huddle is then paused here. */
  end(): Promise<boolean>;
  /** Pauses the huddle if it is active here, and releases the microphone, player and timers. */
  close(): Promise<void>;

  setPreferences(preferences: LivePreferences): void;
  loadOlderTurns(): Promise<void>;

  /** The talk button went down. Stops playback at once. */
  pressTalk(): void;
  /**
   * The talk button went up. A hold ends the turn; a tap leaves the microphone on until the next.
   * With an open microphone a tap only interrupts, or ends the turn.
   */
  releaseTalk(): void;
  /** Turning it off ends the turn. */
  setManualEndOfTurn(isEnabled: boolean): void;
  editDraft(text: string): void;
  submitDraft(): void;
  discardDraft(): void;
  sendText(text: string): void;
  askAdvisor(advisorId: AdvisorId | null): void;
  skipAdvisor(): void;
  continueRound(): void;
  unblockPlayback(): void;
  /** Postpones the idle pause. */
  recordInteraction(): void;
}
