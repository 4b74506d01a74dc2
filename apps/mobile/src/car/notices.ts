import type { PauseReason } from '@quintet/contracts';
import type { LiveState } from '../live/liveState';

export type Notice =
  | PauseReason
  | 'lowCredits'
  | 'connectionLost'
  | 'connectionRestored'
  | 'sayResume'
  | 'resumed'
  | 'resumeFailed'
  | 'ended';

export interface NoticeFacts extends Pick<
  LiveState,
  'phase' | 'isEnding' | 'isListeningForResume'
> {
  creditBalance: number;
}

/** What the driver was last told, or would have been told. */
export interface NoticeState {
  status: Notice | 'connected' | null;
  isLowOnCredits: boolean;
}

export const INITIAL_NOTICE_STATE: NoticeState = { status: null, isLowOnCredits: false };

function getStatus({ phase, isEnding, isListeningForResume }: NoticeFacts): NoticeState['status'] {
  if (phase.name === 'active') return phase.isConnected ? 'connected' : 'connectionLost';
  if (phase.name === 'ended') return 'ended';
  if (phase.name !== 'paused' || isEnding) return null;
  if (phase.resumeFailure && phase.reason !== 'out_of_credits') return 'resumeFailed';
  return isListeningForResume ? 'sayResume' : phase.reason;
}

function getStatusNotice(
  previous: NoticeState['status'],
  status: NoticeState['status']
): Notice | null {
  if (previous === null || status === previous) return null;
  if (status === 'connected')
    return previous === 'connectionLost' ? 'connectionRestored' : 'resumed';
  // The minute of listening for "resume" runs out in silence.
  return previous === 'sayResume' && status === 'user' ? null : status;
}

/** Returns the notices that the change to `facts` calls for, and the state for the next call. */
export function deriveNotices(
  previous: NoticeState,
  facts: NoticeFacts
): { state: NoticeState; notices: Notice[] } {
  const status = getStatus(facts) ?? previous.status;
  const isLowOnCredits = facts.phase.name === 'active' && facts.creditBalance <= 1;
  const notices = [
    getStatusNotice(previous.status, status),
    isLowOnCredits && !previous.isLowOnCredits ? ('lowCredits' as const) : null,
  ];
  return { state: { status, isLowOnCredits }, notices: notices.filter(notice => notice !== null) };
}
