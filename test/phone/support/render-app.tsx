import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { User } from '@chageun/domain/contracts/auth';
import { act, cleanup, configure, waitFor } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { Providers } from '../../../frontend/src/components/shell/Providers';
import { http } from '../../../frontend/src/data/client';
import { queryClient } from '../../../frontend/src/data/queryCache';
import { endSession } from '../../../frontend/src/data/session';
import { handInDevice, type Device } from '../../../frontend/src/device';
import { realDevice } from '../../../frontend/src/device/realDevice';
import { MemoryApi } from '../../memory-api/api';
import { openSession } from '../../memory-api/auth';

const FEATURES = join(__dirname, '../../memory-api');

configure({ asyncUtilTimeout: 10_000 });

// Reanimated's published stand-in leaves this hook out.
Object.assign(require('react-native-reanimated'), { useReducedMotion: () => false });

interface Options {
  /** Null starts signed out. */
  user?: Partial<User> | null;
  /** Fills the API's tables before the first screen asks. */
  arrange?: (api: MemoryApi, user: User) => void;
  /** Laid over the phone's real adapters. */
  device?: Partial<Device>;
}

function adapterFor(api: MemoryApi) {
  return async (config: InternalAxiosRequestConfig) => {
    const { status, data } = api.handle({
      method: config.method!.toUpperCase(),
      path: config.url!,
      token: String(config.headers.Authorization).replace('Bearer ', ''),
      query: Object.fromEntries(
        Object.entries(config.params ?? {}).flatMap(([name, value]) =>
          value === undefined || value === null ? [] : [[name, String(value)]],
        ),
      ),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    });
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  };
}

let started = false;

/** Starts the whole app in English at `path`, on the in-memory API and Jest's fake timers. */
export async function renderApp(path: string, { user: details = {}, arrange, device }: Options = {}) {
  const api = new MemoryApi();
  for (const file of readdirSync(FEATURES)) require(join(FEATURES, file)).serve?.(api);
  http.defaults.adapter = adapterFor(api);
  const { token, user } = openSession(api, details ?? {});
  arrange?.(api, user);

  const stored = new Map<string, string>(
    details ? Object.entries({ token, user: JSON.stringify(user) }) : [],
  );
  const storage = {
    getItem: async (key: string) => stored.get(key) ?? null,
    setItem: async (key: string, value: string) => void stored.set(key, value),
    removeItem: async (key: string) => void stored.delete(key),
    keys: async () => [...stored.keys()],
  };
  const tokens = {
    read: () => storage.getItem('token'),
    write: (value: string) => storage.setItem('token', value),
    clear: () => storage.removeItem('token'),
  };
  const keptPhotos = { ...realDevice.keptPhotos, removeAll: async () => undefined };
  const watchConnection = (report: (connected: boolean) => void) => {
    report(true);
    return () => undefined;
  };
  handInDevice({ ...realDevice, storage, tokens, keptPhotos, watchConnection, ...device });
  started = true;

  const view = renderRouter(join(__dirname, '../../../frontend/src/app'), {
    initialUrl: path,
    wrapper: Providers,
  });
  await waitFor(() => expect(view.toJSON()).not.toBeNull());
  return { api, user, stored, pathname: () => view.getPathname() };
}

afterEach(async () => {
  if (!started) return;
  cleanup();
  await act(endSession);
  queryClient.clear();
  started = false;
});
