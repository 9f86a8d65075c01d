import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../device/storage.types';
import { RequestFailure } from './failure';

/** Spread into a query's options to keep its data on the device, with no expiry. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5_000,
      retry: (failures, error) =>
        failures < 1 && error instanceof RequestFailure && error.temporary && error.code !== 'timeout',
    },
    // A form says at once that there is no connection, rather than sending later unseen.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

/** Loads an account's cache and keeps it saved. Returns the way to close it. */
export async function openQueryCache(storage: KeyValueStore): Promise<() => void> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: 'queries',
    throttleTime: 100,
    // A throttled save must not put back what sign-out has erased.
    storage: { ...storage, setItem: (key, value) => (open ? storage.setItem(key, value) : undefined) },
  });
  // An unreadable cache has been discarded by now, and the server fills a new one.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(() => undefined);
  const stopSaving = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      // Data stays saved after a refresh fails, which is when it is needed most.
      shouldDehydrateQuery: ({ meta, state }) => meta?.keptOffline === true && state.data !== undefined,
    },
  });
  return () => {
    open = false;
    stopSaving();
    queryClient.clear();
  };
}
