import { authRoutes } from '@chageun/domain/contracts/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { handInDevice } from '../device';
import { storage, tokens } from '../device/storage';
import { useSession } from '../stores/session';
import { accountStorage } from './accountStorage';
import { call, http, serverOffsetMs } from './client';
import { useDrafts } from './drafts';
import { KEPT_OFFLINE, queryClient } from './queryCache';
import { endSession, restoreSession, startSession } from './session';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const first = { id: 'first' };
const second = { id: 'second' };
const UNAUTHENTICATED = { code: 'unauthenticated', message: '' };

function answer(status, data, { headers = {}, meanwhile = async (_config) => undefined } = {}) {
  http.defaults.adapter = async (config) => {
    await meanwhile(config);
    const response = { status, data, headers, config };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  handInDevice({ storage, tokens, keptPhotos: { removeAll: async () => undefined } });
  await AsyncStorage.clear();
  await startSession('secret-1', first);
});

afterEach(endSession);

test('the token is kept in the keychain alone and sent as a bearer header', async () => {
  const meanwhile = jest.fn();
  answer(200, first, { meanwhile });
  await call(authRoutes.me, {});
  expect(meanwhile.mock.calls[0][0].headers.Authorization).toBe('Bearer secret-1');
  expect([...mockKeychain.values()]).toEqual(['secret-1']);
  expect(JSON.stringify(await AsyncStorage.multiGet(await storage.keys()))).not.toContain('secret-1');
});

test("a 401 clears the token and keeps the account's work, which the next person never sees", async () => {
  useDrafts.setState({ post: { title: 'Half written' } });
  queryClient.setQueryData(['vehicles'], ['a car']);
  answer(401, UNAUTHENTICATED);
  await expect(call(authRoutes.me, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(mockKeychain.size).toBe(0);

  await startSession('secret-2', second);
  expect(useDrafts.getState()).toEqual({});
  expect(queryClient.getQueryData(['vehicles'])).toBeUndefined();

  await startSession('secret-3', first);
  expect(useDrafts.getState()).toEqual({ post: { title: 'Half written' } });
});

test('a late 401 for an old token does not end a new session', async () => {
  answer(401, UNAUTHENTICATED, { meanwhile: () => startSession('secret-2', first) });
  await expect(call(authRoutes.me, {})).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().token).toBe('secret-2');
});

test("a Wi-Fi portal's 401 or 404 is a passing failure", async () => {
  for (const status of [401, 404]) {
    answer(status, '<html>Log in to the network</html>');
    await expect(call(authRoutes.me, {})).rejects.toMatchObject({ code: 'unavailable', temporary: true });
  }
  expect(useSession.getState().token).toBe('secret-1');
});

test('what is kept offline outlives a failed refresh and a year', async () => {
  const query = { ...KEPT_OFFLINE, queryKey: ['vehicles'], staleTime: 0 };
  await queryClient.fetchQuery({ ...query, queryFn: async () => ['a car'] });
  await queryClient.prefetchQuery({ ...query, queryFn: () => Promise.reject(new Error('Down')) });
  await jest.advanceTimersByTimeAsync(366 * 24 * 3_600_000);
  await restoreSession();
  expect(queryClient.getQueryData(['vehicles'])).toEqual(['a car']);
});

test('signing out leaves nothing of the account on the device', async () => {
  await accountStorage(first.id).setItem('log', '[]');
  await queryClient.fetchQuery({ ...KEPT_OFFLINE, queryKey: ['vehicles'], queryFn: async () => ['a car'] });
  await endSession();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await storage.keys()).toEqual([]);
});

test("a phone set to 2030 learns how far it is from the server's time", async () => {
  jest.setSystemTime(new Date('2030-01-01T00:00:00Z'));
  answer(200, first, { headers: { date: 'Thu, 07 Jan 2027 00:00:00 GMT' } });
  await call(authRoutes.me, {});
  expect(new Date(Date.now() + serverOffsetMs()).toISOString()).toBe('2027-01-07T00:00:00.000Z');
});
