import { Screen } from '@quintet/design';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { LiveRoom } from '../live/components/LiveRoom';
import { useHuddleSession } from '../live/hooks/useHuddleSession';
import { LiveSessionContext, useLiveState } from '../live/hooks/useLiveState';
import type { ScreenProps } from '../navigation/routes';

/** The huddle can also end by voice, from the notification, or on another device. */
function DetailRedirect({ navigation, route }: ScreenProps<'LiveHuddle'>) {
  const { huddleId } = route.params;
  const hasEnded = useLiveState(state => state.phase.name === 'ended');
  useFocusEffect(
    useCallback(() => {
      if (hasEnded) navigation.popTo('HuddleDetail', { huddleId });
    }, [hasEnded, huddleId, navigation])
  );
  return null;
}

export function LiveHuddleScreen(props: ScreenProps<'LiveHuddle'>) {
  const session = useHuddleSession(props.route.params.huddleId);
  return (
    <Screen isScrollable={false} maxWidth="100%">
      {session && (
        <LiveSessionContext key={session.huddleId} value={session}>
          <LiveRoom />
          <DetailRedirect {...props} />
        </LiveSessionContext>
      )}
    </Screen>
  );
}
