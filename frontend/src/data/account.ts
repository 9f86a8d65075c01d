import { aboutRoutes } from '@chageun/domain/contracts/about';
import { accountRoutes } from '@chageun/domain/contracts/account';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { KEPT_OFFLINE } from './queryCache';
import { endSession, rememberUser } from './session';

const SIGN_OUT_TIMEOUT_MS = 4_000;

export const contactQuery = queryOptions({
  queryKey: ['contact'],
  queryFn: () => call(aboutRoutes.contact, {}),
  ...KEPT_OFFLINE,
});

export async function setIdentifier(identifier: string, code: string): Promise<void> {
  await rememberUser(await call(authRoutes.setIdentifier, { body: { identifier, code } }));
}

/** Works with no connection too: nobody else holds the token that is forgotten here. */
export async function signOut(): Promise<void> {
  await call(authRoutes.signOut, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
  await endSession();
}

export async function signOutEverywhere(): Promise<void> {
  await call(authRoutes.signOutEverywhere, {});
  await endSession();
}

export async function removeAccount(erasePosts: boolean): Promise<void> {
  await call(accountRoutes.remove, { query: { erasePosts: String(erasePosts) } });
  await endSession();
}
