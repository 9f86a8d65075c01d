import type { User } from '@chageun/domain/contracts/auth';
import { device } from '../device';
import { useSession } from '../stores/session';
import { accountStorage, eraseAccountStorage } from './accountStorage';
import { openDrafts } from './drafts';
import { openQueryCache } from './queryCache';

const USER_KEY = 'user';

let closers: (() => void)[] = [];

function closeAccount(): void {
  useSession.setState({ token: null, user: null });
  for (const close of closers.splice(0)) close();
}

async function openAccount(token: string, user: User): Promise<void> {
  closeAccount();
  const storage = accountStorage(user.id);
  closers = await Promise.all([openQueryCache(storage), openDrafts(storage)]);
  useSession.setState({ token, user });
}

async function forgetCredentials(): Promise<void> {
  closeAccount();
  await Promise.all([device().tokens.clear(), device().storage.removeItem(USER_KEY)]);
}

/** Needs no network, so that a cold start offline opens the garage. */
export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([device().tokens.read(), device().storage.getItem(USER_KEY)]);
  if (token && user) await openAccount(token, JSON.parse(user) as User);
}

export async function startSession(token: string, user: User): Promise<void> {
  await Promise.all([device().tokens.write(token), device().storage.setItem(USER_KEY, JSON.stringify(user))]);
  await openAccount(token, user);
}

/** Keeps the signed-in person's record as the server last gave it. */
export async function rememberUser(user: User): Promise<void> {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await device().storage.setItem(USER_KEY, JSON.stringify(user));
}

/** After a 401. The account's queue stays for its next sign-in, and a newer session is left alone. */
export async function expireSession(refusedToken: string): Promise<void> {
  if (useSession.getState().token === refusedToken) await forgetCredentials();
}

/** After sign-out or deletion: nothing of the account stays on the device. */
export async function endSession(): Promise<void> {
  const { user } = useSession.getState();
  await forgetCredentials();
  if (user) await eraseAccountStorage(user.id);
}
