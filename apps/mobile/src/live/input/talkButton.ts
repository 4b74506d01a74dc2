import type { TalkState } from '../liveState';

export interface TalkButton {
  state: TalkState;
  /** A release before this time is a tap that leaves the microphone on. */
  tapDeadline: number;
}

export const IDLE_BUTTON: TalkButton = { state: 'idle', tapDeadline: 0 };

const MAX_TAP_MS = 350;

export function pressButton(button: TalkButton, now: number, isOpenMic: boolean): TalkButton {
  if (button.state === 'held') return button;
  const canToggle = button.state === 'idle' && !isOpenMic;
  return { state: 'held', tapDeadline: canToggle ? now + MAX_TAP_MS : 0 };
}

export function releaseButton(button: TalkButton, now: number): TalkButton {
  if (button.state !== 'held') return button;
  return now < button.tapDeadline ? { state: 'toggled', tapDeadline: 0 } : IDLE_BUTTON;
}
