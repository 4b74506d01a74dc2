import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage, Services } from '../services';

export type SignOutReason = 'requested' | 'revoked' | 'accountDeleted';

export type AuthState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  /** `storage` ignores writes after sign-out, so that a late save leaves nothing behind. */
  | { status: 'signedIn'; token: string; storage: KeyValueStorage; followsSignOut: boolean };

export type AuthStore = ReturnType<typeof createAuthStore>;

export function createAuthStore(services: Pick<Services, 'credentials' | 'files' | 'storage'>) {
  const { credentials, files, storage } = services;
  const store = createStore<AuthState>(() => ({ status: 'loading' }));

  function isCurrentToken(token: string): boolean {
    const state = store.getState();
    return state.status === 'signedIn' && state.token === token;
  }

  function startSession(token: string) {
    const previous = store.getState();
    const sessionStorage: KeyValueStorage = {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      clear: () => storage.clear(),
      async setItem(key, value) {
        if (isCurrentToken(token)) await storage.setItem(key, value);
      },
    };
    const followsSignOut = previous.status === 'signedOut' && previous.reason !== null;
    store.setState({ status: 'signedIn', token, storage: sessionStorage, followsSignOut }, true);
  }

  async function restore() {
    const token = await credentials.loadToken().catch(() => null);
    if (token) startSession(token);
    else store.setState({ status: 'signedOut', reason: null }, true);
  }

  async function signIn(token: string) {
    await credentials.saveToken(token);
    startSession(token);
  }

  /** Does nothing if `token` is no longer in use, as for a late 401 of an earlier session. */
  async function signOut(token: string, reason: SignOutReason) {
    if (!isCurrentToken(token)) return;
    store.setState({ status: 'signedOut', reason }, true);
    await Promise.allSettled([credentials.clearToken(), storage.clear(), files.clear()]);
  }

  return { store, restore, signIn, signOut };
}
