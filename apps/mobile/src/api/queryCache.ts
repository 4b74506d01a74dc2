import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../services';
import { isTransientError } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isTransient` keeps a query out of the offline cache. */
    queryMeta: { isTransient?: boolean };
  }
}

const MAX_RETRY_COUNT = 2;
const SAVE_INTERVAL_MS = 500;
/** Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 650_000;
/** A restored query must not show the error of a refetch from an earlier launch. */
const NO_FAILURE = { status: 'success', error: null, fetchFailureReason: null } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A collected query would drop out of the offline cache.
        gcTime: Infinity,
        retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
      },
      // A command fails at once while offline, instead of running at some later time.
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
export function serializeCache(cache: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = cache.clientState.queries
    .map(query => ({ ...query, state: { ...query.state, ...NO_FAILURE } }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(query => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** A query whose refetch failed still holds the data that the user saw. */
function shouldPersistQuery(query: Query): boolean {
  return (
    query.state.status !== 'pending' && query.state.data !== undefined && !query.meta?.isTransient
  );
}

export function createPersistOptions(
  storage: KeyValueStorage
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      storage,
      serialize: serializeCache,
      throttleTime: SAVE_INTERVAL_MS,
    }),
  };
}
