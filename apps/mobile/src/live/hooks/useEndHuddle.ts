import { useState } from 'react';
import { useLiveSession } from './useLiveState';

export interface EndCommand {
  endHuddle: () => void;
  /** The session counts as paused until the server answers. Screens show progress instead. */
  isEnding: boolean;
  /** The server could not be reached, so the huddle stays paused. */
  hasFailed: boolean;
  clearFailure: () => void;
}

export function useEndHuddle(): EndCommand {
  const session = useLiveSession();
  const [status, setStatus] = useState<'idle' | 'ending' | 'failed'>('idle');

  return {
    endHuddle: () => {
      setStatus('ending');
      void session.end().then(hasEnded => setStatus(hasEnded ? 'idle' : 'failed'));
    },
    isEnding: status === 'ending',
    hasFailed: status === 'failed',
    clearFailure: () => setStatus('idle'),
  };
}
