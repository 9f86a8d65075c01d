import { randomUUID } from 'node:crypto';
import type { ProfileChanges, User } from '@chageun/domain/contracts/auth';
import { identifierSchema } from '@chageun/domain/contracts/auth';
import type { Role } from '@chageun/domain/contracts/common';
import { SessionsService } from '../backend/src/auth/sessions.service.ts';
import { UsersService } from '../backend/src/auth/users.service.ts';
import type { Server } from '../backend/src/create-server.ts';
import { ApiClient } from './api-client.ts';

export interface PersonDetails extends ProfileChanges {
  /** Left out for a new account. */
  identifier?: string;
  shopId?: string;
}

/** Someone signed in, who calls the API with their own token. */
export class Person extends ApiClient {
  readonly id: string;

  constructor(
    url: string,
    readonly token: string,
    readonly user: User,
  ) {
    super(url, token);
    this.id = user.id;
  }

  /** The same session against another server. */
  at({ url }: { url: string }): Person {
    return new Person(url, this.token, this.user);
  }
}

/** Makes an account and a session through the server's own services, with no code to wait for. */
export async function signInDirectly(
  server: Server,
  role: Role,
  details: PersonDetails = {},
): Promise<Person> {
  const { identifier = `${randomUUID()}@example.com`, displayName, locale, district, shopId } = details;
  const users = server.get(UsersService);
  const found = await users.findOrCreate(identifierSchema.parse(identifier));
  await users.setRole(found.id, role, shopId ?? found.shopId);
  const user = await users.updateProfile(found.id, {
    displayName: displayName ?? (found.displayName || `Sample ${role}`),
    locale,
    district,
  });
  return new Person(await server.getUrl(), await server.get(SessionsService).start(user.id), user);
}
