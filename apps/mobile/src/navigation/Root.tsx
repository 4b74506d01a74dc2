import { useTheme } from '@quintet/design';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createAuthStore } from '../auth/authStore';
import { SessionProvider } from '../auth/components/SessionProvider';
import { SignInScreen } from '../screens/SignInScreen';
import { useServices } from '../services/ServicesContext';
import { SignedInApp } from './SignedInApp';

/** Sign-in stands outside the navigator, so that a link opened before it still leads somewhere. */
export function Root() {
  const services = useServices();
  const { colors, isDark } = useTheme();
  const [auth] = useState(() => createAuthStore(services));
  const state = useStore(auth.store);

  useEffect(() => {
    void auth.restore();
  }, [auth]);

  return (
    <View style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {state.status === 'signedOut' && (
        <SignInScreen signOutReason={state.reason} onSignIn={auth.signIn} />
      )}
      {state.status === 'signedIn' && (
        <SessionProvider auth={auth} token={state.token} storage={state.storage}>
          <SignedInApp startsAtHome={state.followsSignOut} />
        </SessionProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
