import type { TouchableProps } from '@quintet/design';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { tapTalk } from '../tapTalk';
import { useLiveSession, useLiveState } from './useLiveState';

/** A thumb drifts during a long hold. */
const PRESS_RETENTION = 400;

/** react-native-web otherwise waits 50 ms before `onPressIn`, which would delay barge-in. */
const WEB_PROPS = { delayPressIn: 0 };

/** The props that make a Touchable a talk button: hold it, or tap it to start and to send. */
export function useTalkPress(): TouchableProps {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const session = useLiveSession();
  const isToggled = useLiveState(state => state.talkState === 'toggled');
  const isDown = useRef(false);
  const hasPressedIn = useRef(false);

  // A button that unmounts under the finger gets no `onPressOut`.
  useEffect(
    () => () => {
      if (isDown.current) session.releaseTalk();
    },
    [session]
  );

  return {
    ...WEB_PROPS,
    'aria-label': t(isToggled ? 'live.talk.stopLabel' : 'live.talk.label'),
    accessibilityHint: isToggled ? undefined : t('live.talk.hint'),
    cancelable: false,
    pressRetentionOffset: PRESS_RETENTION,
    onPressIn() {
      isDown.current = true;
      hasPressedIn.current = true;
      session.pressTalk();
      haptics?.tick();
    },
    onPressOut() {
      isDown.current = false;
      session.releaseTalk();
    },
    // Having this handler also keeps a phone's browser from opening its context menu.
    onLongPress() {
      hasPressedIn.current = false;
    },
    onPress() {
      // A screen reader's activation arrives without `onPressIn` and `onPressOut`.
      if (!hasPressedIn.current) tapTalk(session);
      hasPressedIn.current = false;
    },
  };
}
