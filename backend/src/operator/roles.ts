import type { Role } from '@chageun/domain/contracts/common';
import { type Identifier, parseIdentifier } from '@chageun/domain/rules/identifier';
import type { DataSource } from 'typeorm';
import { UsersService } from '../auth/users.service.ts';
import { systemClock } from '../common/clock.ts';
import { Refusal } from './refusal.ts';

export type StaffRole = Exclude<Role, 'owner'>;

/** Makes the account if it is new. */
export async function grant(
  database: DataSource,
  role: StaffRole,
  typed: string,
  shopKey?: string,
): Promise<string> {
  const identifier = identifierOf(typed);
  if (role === 'shop' && !shopKey) throw new Refusal('Name the shop with --shop KEY.');
  if (role !== 'shop' && shopKey) throw new Refusal('--shop goes only with the shop role.');
  const shop = shopKey ? await findShop(database, shopKey) : null;
  const users = new UsersService(database, systemClock);
  await users.setRole((await users.findOrCreate(identifier)).id, role, shop?.id);
  return `${identifier.value} is now ${shop ? `staff of ${shop.name}` : 'an engineer'}.`;
}

export async function revoke(database: DataSource, typed: string): Promise<string> {
  const identifier = identifierOf(typed);
  const users = new UsersService(database, systemClock);
  const user = await users.find(identifier);
  if (!user) throw new Refusal(`No account signs in with ${identifier.value}.`);
  await users.setRole(user.id, 'owner');
  return `${identifier.value} is now an owner.`;
}

function identifierOf(typed: string): Identifier {
  const identifier = parseIdentifier(typed);
  if (!identifier) throw new Refusal(`${JSON.stringify(typed)} is not an e-mail address or a mobile number.`);
  return identifier;
}

async function findShop(database: DataSource, key: string): Promise<{ id: string; name: string }> {
  const [shop] = await database.query<{ id: string; name: string }[]>(
    'SELECT id, name FROM shops WHERE key = $1',
    [key],
  );
  if (!shop) throw new Refusal(`No shop has the key ${JSON.stringify(key)}. Import shops first.`);
  return shop;
}
