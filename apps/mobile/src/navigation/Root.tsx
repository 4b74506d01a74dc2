import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createAuthStore } from '../auth/authStore';
import { SessionProvider } from '../auth/components/SessionProvider';
import { useServices } from '../services/ServicesContext';

export function Root() {
  const services = useServices();
  const [auth] = useState(() => createAuthStore(services));
  const state = useStore(auth.store);

  useEffect(() => {
    void auth.restore();
  }, [auth]);

  if (state.status !== 'signedIn') return null;
  return (
    <SessionProvider auth={auth} token={state.token} storage={state.storage}>
      {null}
    </SessionProvider>
  );
}
