import { Screen } from '@quintet/design';
import { useCallback } from 'react';
import { CarRoom } from '../car/components/CarRoom';
import { RecentHuddleFinder } from '../car/components/RecentHuddleFinder';
import { useHuddleSession } from '../live/hooks/useHuddleSession';
import { LiveSessionContext } from '../live/hooks/useLiveState';
import type { ScreenProps } from '../navigation/routes';

function CarHuddle({ huddleId }: { huddleId: string }) {
  const session = useHuddleSession(huddleId);
  return (
    session && (
      <LiveSessionContext value={session}>
        <CarRoom />
      </LiveSessionContext>
    )
  );
}

export function CarAudioScreen({ navigation, route }: ScreenProps<'CarAudio'>) {
  const huddleId = route.params?.huddleId;
  // Kept in the route, so that the screen stays on this huddle when the list changes.
  const selectHuddle = useCallback(
    (foundId: string) => navigation.setParams({ huddleId: foundId }),
    [navigation]
  );

  return (
    <Screen isScrollable={false} maxWidth={1100}>
      {huddleId ? (
        <CarHuddle key={huddleId} huddleId={huddleId} />
      ) : (
        <RecentHuddleFinder onFound={selectHuddle} />
      )}
    </Screen>
  );
}
