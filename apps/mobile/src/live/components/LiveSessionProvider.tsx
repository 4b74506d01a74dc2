import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { useCapabilities, useUser } from '../../api/user';
import type { StackParams } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { watchPendingStops } from '../connection/pendingStops';
import { createLiveSession } from '../createLiveSession';
import { SessionHolderContext } from '../hooks/useSessionHolder';
import type { LivePreferences } from '../liveSession';
import { createSessionHolder } from '../sessionHolder';

/** The huddle goes on behind these screens. Any other screen pauses it. */
const HUDDLE_ROUTES: readonly string[] = [
  'LiveHuddle',
  'CarAudio',
  'Whiteboard',
  'AttachmentViewer',
  'GetCredits',
] satisfies (keyof StackParams)[];

/** In force only until the account has loaded. */
const INITIAL_PREFERENCES: LivePreferences = {
  settings: { voiceSpeed: 1, openMic: false, textOnly: false, glassesLinked: false },
  capabilities: { transcription: true, voice: true, vision: true, purchases: true },
  creditBalance: 0,
  isCarMode: false,
};

function usePreferences(isCarMode: boolean): LivePreferences {
  const { settings, creditBalance } = useUser().data ?? INITIAL_PREFERENCES;
  const capabilities = useCapabilities().data ?? INITIAL_PREFERENCES.capabilities;
  return useMemo(
    () => ({ settings, capabilities, creditBalance, isCarMode }),
    [capabilities, creditBalance, isCarMode, settings]
  );
}

/** Owns the current session: keeps its preferences current, and closes it when the user leaves. */
export function LiveSessionProvider({ children }: { children: ReactNode }) {
  const api = useApi();
  const services = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const [isCarMode, setIsCarMode] = useState(false);
  const preferences = usePreferences(isCarMode);
  const preferencesRef = useRef(preferences);
  const holder = useMemo(
    () =>
      createSessionHolder(huddleId =>
        createLiveSession({ huddleId, api, services, preferences: preferencesRef.current })
      ),
    [api, services]
  );

  useEffect(() => watchPendingStops(api, services.storage), [api, services]);

  useEffect(() => {
    preferencesRef.current = preferences;
    holder.getSession()?.setPreferences(preferences);
  }, [holder, preferences]);

  useEffect(() => {
    function applyCurrentRoute() {
      const routeName = navigation?.getCurrentRoute()?.name;
      setIsCarMode(routeName === 'CarAudio');
      if (routeName && !HUDDLE_ROUTES.includes(routeName)) holder.closeSession();
    }

    // A link can open Car Audio as the first screen, with no change of state after it.
    applyCurrentRoute();
    const unsubscribe = navigation?.addListener('state', applyCurrentRoute);
    return () => {
      unsubscribe?.();
      holder.closeSession();
    };
  }, [holder, navigation]);

  // Observes every touch without taking it, so that drawing or reading a file is not idle time.
  function recordTouch() {
    holder.getSession()?.recordInteraction();
    return false;
  }

  return (
    <SessionHolderContext value={holder}>
      <View style={styles.root} onStartShouldSetResponderCapture={recordTouch}>
        {children}
      </View>
    </SessionHolderContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
