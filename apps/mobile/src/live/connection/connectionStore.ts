import type { Huddle } from '@quintet/contracts';
import type { Clock } from '../../services';
import { getElapsedSeconds } from '../elapsedTime';
import type { LivePhase, LiveState } from '../liveState';
import { getPhaseAfterStatus, OPENING } from './phase';

export type ConnectionState = Pick<LiveState, 'phase' | 'huddle' | 'huddleReceivedAt' | 'isEnding'>;

export interface ConnectionStore {
  getState(): ConnectionState;
  /** Any change of the phase supersedes the current operation. */
  setPhase(phase: LivePhase): void;
  setEnding(isEnding: boolean): void;
  /** Keeps the newest version of the huddle, and lets the phase follow it. */
  receiveHuddle(huddle: Huddle): void;
  /** Supersedes the current operation. The result reports whether the new one is still current. */
  beginOperation(): () => boolean;
}

export function createConnectionStore(
  clientId: string,
  clock: Clock,
  onChange: (previousState: ConnectionState) => void
): ConnectionStore {
  let state: ConnectionState = {
    phase: OPENING,
    huddle: null,
    huddleReceivedAt: 0,
    isEnding: false,
  };
  let operationId = 0;

  function setState(change: Partial<ConnectionState>) {
    const previousState = state;
    state = { ...state, ...change };
    if (state.phase !== previousState.phase) operationId++;
    onChange(previousState);
  }

  return {
    getState: () => state,
    setPhase(phase) {
      const { huddle } = state;
      if (!huddle || state.phase.name !== 'active' || phase.name === 'active')
        return setState({ phase });
      // The timer stops where it is, and not at the server's last value from up to a minute ago.
      const now = clock.now();
      const secondsUsed = getElapsedSeconds(state, now);
      setState({ phase, huddle: { ...huddle, secondsUsed }, huddleReceivedAt: now });
    },
    setEnding: isEnding => setState({ isEnding }),
    receiveHuddle(huddle) {
      if (state.huddle && huddle.version < state.huddle.version) return;
      const phase = getPhaseAfterStatus(state.phase, huddle, clientId);
      setState({ phase, huddle, huddleReceivedAt: clock.now() });
    },
    beginOperation() {
      const id = ++operationId;
      return () => id === operationId;
    },
  };
}
