import { authRoutes, type ProfileChanges } from '@chageun/domain/contracts/auth';
import { queryOptions } from '@tanstack/react-query';
import { currentLocale } from '../i18n';
import { call } from './client';
import { rememberUser, startSession } from './session';

export const signInMethodsQuery = queryOptions({
  queryKey: ['sign-in-methods'],
  queryFn: () => call(authRoutes.methods, {}),
});

/** Notices a role that the operator has granted or revoked since sign-in. */
export const ownRecordQuery = queryOptions({
  queryKey: ['own-record'],
  staleTime: 60_000,
  queryFn: async () => {
    const user = await call(authRoutes.me, {});
    await rememberUser(user);
    return user;
  },
});

/** Resolves to the seconds until another code may be asked for. */
export async function requestCode(identifier: string): Promise<number> {
  const { resendAfterSeconds } = await call(authRoutes.requestCode, {
    body: { identifier, locale: currentLocale() },
  });
  return resendAfterSeconds;
}

export async function signInWithCode(identifier: string, code: string): Promise<void> {
  const { token, user } = await call(authRoutes.verify, {
    body: { identifier, code, locale: currentLocale() },
  });
  await startSession(token, user);
}

export async function updateProfile(body: ProfileChanges): Promise<void> {
  await rememberUser(await call(authRoutes.updateMe, { body }));
}
