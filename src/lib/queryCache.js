import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const STALE_TIME_MS = 30_000;
const WRITE_THROTTLE_MS = 250;

/** Spread into a query's options to keep its data on disk for offline use. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity };

/** Options for data that no payment changes, such as a catalog. It is refetched every 10 minutes. */
export const PERSISTED_CATALOG = {
  ...PERSISTED,
  meta: { ...PERSISTED.meta, isCatalog: true },
  staleTime: 600_000,
};

const isAccountQuery = ({ meta }) => !meta?.isCatalog;

// In the default network mode, React Query holds a mutation while offline and sends it later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'seinpan.queries',
  throttleTime: WRITE_THROTTLE_MS,
});

let persistOptions;
let stopPersisting;

/** Restores the cache that `userId` stored, as stale data, and stores each later change. */
export async function openQueryCache(userId) {
  stopPersisting?.();
  persistOptions = {
    queryClient,
    persister,
    buster: userId,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.isPersisted) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
  // An unreadable cache is discarded by the library and refills from the API.
  await persistQueryClientRestore(persistOptions).catch(() => {});
  await queryClient.invalidateQueries({ predicate: isAccountQuery, refetchType: 'none' });
  stopPersisting = persistQueryClientSubscribe(persistOptions);
}

export async function clearQueryCache() {
  // The persister writes the emptied cache, which supersedes any throttled write.
  queryClient.clear();
  stopPersisting?.();
  await persister.removeClient();
}

/** Erases every query with a key of the form `[name, {msisdn}]` from memory and disk. */
export async function purgeNumberQueries(msisdn) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1]?.msisdn === msisdn });
  await persistQueryClientSave(persistOptions);
}

/** Refetches what is on screen and marks the rest stale. Slow-changing queries opt out. */
export function refreshQueries() {
  return queryClient.invalidateQueries({ predicate: isAccountQuery });
}
