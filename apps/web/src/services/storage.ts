import type { CredentialStorage, KeyValueStorage } from '@quintet/mobile/src/services';
import { clear, createStore, del, get, set } from 'idb-keyval';

/** Values live in IndexedDB, because cached transcripts outgrow localStorage's 5 MB. */
export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    clear: () => clear(store),
  };
}

export const storage = createKeyValueStorage('quintet');

const TOKEN_KEY = 'quintet.token';

export const credentials: CredentialStorage = {
  loadToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  saveToken: token => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  clearToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
