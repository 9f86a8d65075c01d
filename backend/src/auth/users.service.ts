import type { ProfileChanges, User } from '@chageun/domain/contracts/auth';
import type { Locale, Role } from '@chageun/domain/contracts/common';
import type { Identifier } from '@chageun/domain/rules/identifier';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { isUniqueViolation } from '../database/errors.ts';
import { UserEntity } from './user.entity.ts';

export interface RemovalChoices {
  /** Erase posts and comments too, instead of leaving them as "deleted user". */
  erasePosts: boolean;
}

type RemovalStep = (manager: EntityManager, userId: string, choices: RemovalChoices) => Promise<unknown>;

@Injectable()
export class UsersService {
  private readonly removalSteps: RemovalStep[] = [];

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  async get(id: string): Promise<User> {
    const row = await this.database.manager.findOneBy(UserEntity, { id });
    if (!row) throw notFound('user');
    return toUser(row);
  }

  async find({ kind, value }: Identifier): Promise<User | null> {
    const row = await this.database.manager.findOneBy(UserEntity, { [kind]: value });
    return row && toUser(row);
  }

  async findOrCreate({ kind, value }: Identifier, locale: Locale = 'ko'): Promise<User> {
    await this.database
      .createQueryBuilder()
      .insert()
      .into(UserEntity)
      .values({ [kind]: value, locale, createdAt: this.clock.now() })
      .orIgnore()
      .execute();
    return toUser(await this.database.manager.findOneByOrFail(UserEntity, { [kind]: value }));
  }

  async updateProfile(id: string, changes: ProfileChanges): Promise<User> {
    if (Object.keys(changes).length > 0) {
      const district = changes.district === '' ? null : changes.district;
      await this.database.manager.update(UserEntity, { id }, { ...changes, district });
    }
    return this.get(id);
  }

  async setIdentifier(id: string, { kind, value }: Identifier): Promise<User> {
    try {
      await this.database.manager.update(UserEntity, { id }, { [kind]: value });
    } catch (error) {
      if (isUniqueViolation(error))
        throw new ApiError('identifier_taken', 'Another account signs in with it');
      throw error;
    }
    return this.get(id);
  }

  /** For the operator alone: no route reaches it. */
  async setRole(id: string, role: Role, shopId: string | null = null): Promise<User> {
    await this.database.manager.update(UserEntity, { id }, { role, shopId });
    return this.get(id);
  }

  /**
   * Adds work that foreign keys cannot do. It runs in the deleting transaction, while the rows still exist.
   * A step that updates a row must clear its link to the user too: `SET NULL` would recheck the row's other keys.
   */
  beforeRemoval(step: RemovalStep): void {
    this.removalSteps.push(step);
  }

  async remove(id: string, choices: RemovalChoices): Promise<void> {
    await this.database.transaction(async (manager) => {
      // Holds back the person's other requests, so that none adds a record after its step has run.
      await manager.findOne(UserEntity, { where: { id }, lock: { mode: 'pessimistic_write' } });
      for (const step of this.removalSteps) await step(manager, id, choices);
      await manager.delete(UserEntity, { id });
    });
  }
}

function toUser({ createdAt, ...row }: UserEntity): User {
  return { ...row, authId: row.email ?? row.phone ?? '', createdAt: createdAt.toISOString() };
}
