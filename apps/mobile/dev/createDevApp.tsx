import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { App } from '../src/App';
import type { CredentialStorage, KeyValueStorage, Services } from '../src/services';
import { DevBar } from './DevBar';
import { FakeBilling } from './FakeBilling';
import { PaymentSheet } from './PaymentSheet';

/** The app exposes no state to its host, but whoever has a token is signed in. */
function observeCredentials(
  credentials: CredentialStorage,
  onChange: (hasToken: boolean) => void
): CredentialStorage {
  return {
    async loadToken() {
      const token = await credentials.loadToken();
      onChange(token !== null);
      return token;
    },
    saveToken: token => credentials.saveToken(token).then(() => onChange(true)),
    clearToken: () => credentials.clearToken().then(() => onChange(false)),
  };
}

/** The app with the stand-ins handed in, for the phone's and the browser's dev entries. */
export function createDevApp(
  platformServices: Services,
  billingStorage: KeyValueStorage
): ComponentType {
  const billing = new FakeBilling(billingStorage);
  const signedInStore = createStore(() => false);
  const credentials = observeCredentials(platformServices.credentials, signedInStore.setState);
  const services = { ...platformServices, billing, credentials };

  function StandInControls() {
    const checkout = useStore(billing.checkout);
    const isSignedIn = useStore(signedInStore);
    return (
      <>
        <DevBar serverUrl={services.serverUrl} isSignedIn={isSignedIn} />
        {checkout && <PaymentSheet checkout={checkout} />}
      </>
    );
  }

  return function DevApp() {
    return (
      <SafeAreaProvider>
        <App services={services} />
        <StandInControls />
      </SafeAreaProvider>
    );
  };
}
