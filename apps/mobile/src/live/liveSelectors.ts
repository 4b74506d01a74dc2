import type { AdvisorId } from '@quintet/contracts';
import type { AdvisorState } from '@quintet/design';
import type { LiveState } from './liveState';

export const selectIsActive = (state: LiveState) => state.phase.name === 'active';

/** The session also counts as paused while it ends, which the screens show as progress instead. */
export const selectPausedPhase = ({ phase, isEnding }: LiveState) =>
  phase.name === 'paused' && !isEnding ? phase : null;

export const selectIsReconnecting = ({ phase }: LiveState) =>
  phase.name === 'active' && !phase.isConnected;

/** The advisor who is speaking or about to. */
export function selectCurrentAdvisorId({ phase, activity }: LiveState): AdvisorId | null {
  return phase.name === 'active' && 'advisorId' in activity ? activity.advisorId : null;
}

export function selectIsPanelBusy({ phase, activity }: LiveState): boolean {
  return phase.name === 'active' && (activity.name === 'speaking' || activity.name === 'thinking');
}

export function selectAdvisorState(state: LiveState, advisorId: AdvisorId): AdvisorState {
  if (selectCurrentAdvisorId(state) === advisorId) {
    return state.activity.name === 'speaking' ? 'speaking' : 'thinking';
  }
  return state.askedAdvisorId === advisorId ? 'selected' : 'idle';
}
