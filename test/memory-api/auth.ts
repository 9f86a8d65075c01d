import { randomInt, randomUUID } from 'node:crypto';
import { authRoutes, type SignedIn, type User } from '@chageun/domain/contracts/auth';
import { refuse, type MemoryApi } from './api.ts';

export function openSession(api: MemoryApi, details: Partial<User> = {}): SignedIn {
  const user: User = {
    id: randomUUID(),
    authId: 'sample@example.com',
    role: 'owner',
    displayName: 'Sample person',
    locale: 'en',
    district: null,
    createdAt: new Date().toISOString(),
    email: 'sample@example.com',
    phone: null,
    shopId: null,
    ...details,
  };
  const token = randomUUID();
  api.table<User>('users').set(user.id, user);
  api.table<string>('sessions').set(token, user.id);
  return { token, user };
}

export function serve(api: MemoryApi): void {
  const codes = api.table<string>('codes');
  api.on(authRoutes.methods, () => ({ sms: true }));
  api.on(authRoutes.requestCode, ({ body }) => {
    codes.set(body.identifier.value, String(randomInt(100_000, 1_000_000)));
    return { resendAfterSeconds: 30 };
  });
  api.on(authRoutes.verify, ({ body: { identifier, code, locale } }) => {
    if (codes.get(identifier.value) !== code) refuse('code_wrong');
    return openSession(api, {
      authId: identifier.value,
      email: null,
      [identifier.kind]: identifier.value,
      displayName: '',
      locale,
    });
  });
  api.on(authRoutes.me, (_, caller) => caller);
  api.on(authRoutes.updateMe, ({ body }, caller) => Object.assign(caller, body));
  api.on(authRoutes.signOut, () => api.table('sessions').clear());
  api.on(authRoutes.signOutEverywhere, () => api.table('sessions').clear());
}
