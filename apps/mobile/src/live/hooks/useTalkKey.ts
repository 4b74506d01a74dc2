import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';
import { selectIsActive } from '../liveSelectors';
import { useLiveSession, useLiveState } from './useLiveState';

/** Makes Space a second talk button while the screen is in front and the user can talk. */
export function useTalkKey() {
  const { talkKey } = useServices();
  const session = useLiveSession();
  const canTalk = useLiveState(state => selectIsActive(state) && !state.textOnlyReason);

  useFocusEffect(
    useCallback(() => {
      if (!canTalk || !talkKey) return;
      let isDown = false;
      const unsubscribe = talkKey.subscribe(isPressed => {
        isDown = isPressed;
        if (isPressed) session.pressTalk();
        else session.releaseTalk();
      });
      return () => {
        unsubscribe();
        if (isDown) session.releaseTalk();
      };
    }, [canTalk, session, talkKey])
  );
}
