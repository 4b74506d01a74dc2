import { useMutation } from '@tanstack/react-query';
import { useLiveSession } from './useLiveState';

export interface EndCommand {
  endHuddle: () => void;
  isEnding: boolean;
  /** The server could not be reached, so the huddle is paused instead. */
  hasFailed: boolean;
  clearFailure: () => void;
}

export function useEndHuddle(): EndCommand {
  const session = useLiveSession();
  const mutation = useMutation({ mutationFn: () => session.end(), networkMode: 'always' });
  return {
    endHuddle: () => mutation.mutate(),
    isEnding: mutation.isPending,
    hasFailed: mutation.data === false,
    clearFailure: mutation.reset,
  };
}
