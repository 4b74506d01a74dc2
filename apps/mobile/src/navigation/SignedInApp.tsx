import { useIsWide, useTheme } from '@quintet/design';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHuddleEvents } from '../api/huddles';
import { useConnection } from '../api/useConnection';
import { useUserEvents } from '../api/user';
import { usePendingPurchases } from '../credits/hooks/usePendingPurchases';
import { useDeletedHuddles } from '../huddles/hooks/useDeletedHuddles';
import { LiveSessionProvider } from '../live/components/LiveSessionProvider';
import { useServices } from '../services/ServicesContext';
import { Sidebar } from './components/Sidebar';
import { createLinking } from './linking';
import { RootStack } from './RootStack';
import type { StackParams } from './routes';

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

/** `startsAtHome` ignores the address, which belongs to the previous user after a sign-out. */
export function SignedInApp({ startsAtHome }: { startsAtHome: boolean }) {
  useConnection();
  useUserEvents();
  useHuddleEvents();
  useDeletedHuddles();
  usePendingPurchases();

  const { t } = useTranslation();
  const { basePath } = useServices();
  const { colors, isDark } = useTheme();
  const isWide = useIsWide();
  const navigation = useNavigationContainerRef<StackParams>();
  const [routeName, setRouteName] = useState<string>();
  const linking = useMemo(() => createLinking(basePath), [basePath]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, isDark]
  );
  const updateRouteName = () => setRouteName(navigation.getCurrentRoute()?.name);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={startsAtHome ? HOME_STATE : undefined}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <View style={styles.columns}>
        {isWide && routeName !== 'CarAudio' && <Sidebar routeName={routeName} />}
        <View style={styles.content}>
          <LiveSessionProvider>
            <RootStack />
          </LiveSessionProvider>
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
