import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LiveSession } from '../liveSession';
import { useSessionHolder } from './useSessionHolder';

/**
 * The session that a screen shows. A screen reached by its address loads the huddle without
 * resuming it. A closed session stays in place while its screen slides away.
 */
export function useHuddleSession(huddleId: string): LiveSession | null {
  const holder = useSessionHolder();
  const [session, setSession] = useState(() => holder.getSession());

  useFocusEffect(
    useCallback(() => {
      const currentSession = holder.getSession();
      setSession(
        currentSession?.huddleId === huddleId
          ? currentSession
          : holder.openSession(huddleId, newSession => newSession.load())
      );
    }, [holder, huddleId])
  );

  return session?.huddleId === huddleId ? session : null;
}
