import type { Locale, Role } from '@chageun/domain/contracts/common';

/** Who is calling, as the guard found them. */
export interface Account {
  id: string;
  sessionId: string;
  role: Role;
  displayName: string;
  locale: Locale;
  /** Set for the `shop` role only. */
  shopId: string | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    account?: Account;
  }
}
