import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, type ReactNode } from 'react';
import { createApiClient } from '../../api/apiClient';
import { ApiContext } from '../../api/ApiContext';
import { createPersistOptions, createQueryClient } from '../../api/queryCache';
import type { KeyValueStorage } from '../../services';
import { ServicesContext, useServices } from '../../services/ServicesContext';
import type { AuthStore, SignOutReason } from '../authStore';
import { SignOutContext } from '../SignOutContext';

interface SessionProviderProps {
  auth: AuthStore;
  token: string;
  storage: KeyValueStorage;
  children: ReactNode;
}

/** Provides the API client, the cache and the storage of one signed-in user. */
export function SessionProvider({ auth, token, storage, children }: SessionProviderProps) {
  const services = useServices();
  const session = useMemo(() => {
    const signOut = (reason: SignOutReason) => void auth.signOut(token, reason);
    const onUnauthorized = () => signOut('revoked');
    return {
      signOut,
      api: createApiClient({ serverUrl: services.serverUrl, token, onUnauthorized }),
      persistOptions: createPersistOptions(storage),
      queryClient: createQueryClient(),
      services: { ...services, storage },
    };
  }, [auth, services, storage, token]);

  return (
    <ServicesContext value={session.services}>
      <SignOutContext value={session.signOut}>
        <ApiContext value={session.api}>
          <PersistQueryClientProvider
            client={session.queryClient}
            persistOptions={session.persistOptions}
          >
            {children}
          </PersistQueryClientProvider>
        </ApiContext>
      </SignOutContext>
    </ServicesContext>
  );
}
