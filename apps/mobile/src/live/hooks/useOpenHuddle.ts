import type { Huddle } from '@quintet/contracts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSessionHolder } from './useSessionHolder';

export function useOpenHuddle() {
  const holder = useSessionHolder();
  const navigation = useNavigation();

  return useMemo(
    () => ({
      /** Goes live with a huddle that this client has just activated. Replaces the current screen. */
      startHuddle: (huddle: Huddle) => {
        holder.openSession(huddle.id, session => session.start(huddle));
        navigation.dispatch(StackActions.replace('LiveHuddle', { huddleId: huddle.id }));
      },
      resumeHuddle: (huddleId: string) => {
        holder.openSession(huddleId, session => session.resume());
        navigation.navigate('LiveHuddle', { huddleId });
      },
    }),
    [holder, navigation]
  );
}
