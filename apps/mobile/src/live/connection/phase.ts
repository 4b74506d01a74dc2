import type { Huddle, PauseReason } from '@quintet/contracts';
import type { FailureCode } from '../../api/apiError';
import type { LivePhase } from '../liveState';

export const OPENING: LivePhase = { name: 'opening' };
export const CONNECTED: LivePhase = { name: 'active', isConnected: true };
export const DISCONNECTED: LivePhase = { name: 'active', isConnected: false };
export const ENDED: LivePhase = { name: 'ended' };
export const NOT_FOUND: LivePhase = { name: 'failed', code: 'not_found' };

export function createPausedPhase(reason: PauseReason): LivePhase {
  return { name: 'paused', reason, resumeFailure: null };
}

export function isRunning(phase: LivePhase): boolean {
  return phase.name === 'opening' || phase.name === 'active';
}

export function isActiveOnClient(huddle: Huddle | null, clientId: string): boolean {
  return huddle?.status === 'active' && huddle.clientId === clientId;
}

/** After a lost connection the server still waits to learn the playback position. */
export function needsPauseRequest(huddle: Huddle, clientId: string): boolean {
  const isUnsettled = huddle.status === 'active' || huddle.pauseReason === 'disconnected';
  return isUnsettled && huddle.clientId === clientId;
}

/** The phase of a huddle that is not active on this client. */
export function getInactivePhase(huddle: Huddle): LivePhase {
  if (huddle.status === 'ended') return ENDED;
  const reason = huddle.status === 'active' ? 'other_device' : huddle.pauseReason;
  return createPausedPhase(reason ?? 'user');
}

/** A pause for a lost connection is not shown, because the client resumes by itself. */
export function getPhaseAfterServerPause(reason: PauseReason): LivePhase {
  return reason === 'disconnected' ? DISCONNECTED : createPausedPhase(reason);
}

/** Returns `phase` itself if the server's `huddle` gives no reason to change it. */
export function getPhaseAfterStatus(phase: LivePhase, huddle: Huddle, clientId: string): LivePhase {
  if (huddle.deletedAt) return NOT_FOUND;
  if (phase.name === 'opening' || phase.name === 'failed') return phase;
  // A huddle paused here stays paused while the request is on its way to the server.
  if (isActiveOnClient(huddle, clientId)) return phase;
  if (huddle.status === 'ended') return ENDED;
  if (phase.name === 'paused' && (huddle.status === 'paused' || phase.reason === 'other_device')) {
    return phase;
  }
  if (phase.name !== 'active') return getInactivePhase(huddle);
  if (huddle.clientId !== clientId) return createPausedPhase('other_device');
  return getPhaseAfterServerPause(huddle.pauseReason ?? 'user');
}

/** `huddle` is null if it could not be loaded either. */
export function getPhaseAfterResumeFailure(
  previousPhase: LivePhase,
  huddle: Huddle | null,
  code: FailureCode
): LivePhase {
  if (!huddle || code === 'not_found') return { name: 'failed', code };
  if (code === 'out_of_credits') return { name: 'paused', reason: code, resumeFailure: code };
  const reason = previousPhase.name === 'paused' ? previousPhase.reason : huddle.pauseReason;
  return { name: 'paused', reason: reason ?? 'user', resumeFailure: code };
}
