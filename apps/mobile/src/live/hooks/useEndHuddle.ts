import { useState } from 'react';
import { useLiveSession } from './useLiveState';

export interface EndCommand {
  endHuddle: () => void;
  /** The server could not be reached, so the huddle is paused until the End is delivered. */
  hasFailed: boolean;
  clearFailure: () => void;
}

export function useEndHuddle(): EndCommand {
  const session = useLiveSession();
  const [hasFailed, setHasFailed] = useState(false);
  return {
    endHuddle: () => void session.end().then(hasEnded => setHasFailed(!hasEnded)),
    hasFailed,
    clearFailure: () => setHasFailed(false),
  };
}
