import { createHash, randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@chageun/domain/rules/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import type { Account } from '../common/account.ts';
import { Clock } from '../common/clock.ts';
import { Jobs } from '../jobs/jobs.service.ts';
import { SessionEntity } from './session.entity.ts';

const LONGEST_UNUSED_MS = 180 * DAY_MS;

type FoundSession = Account & { lastUsedAt: Date };

@Injectable()
export class SessionsService {
  private readonly awaitedHashes: string[] = [];
  private nextLookup: Promise<Map<string, FoundSession>> | undefined;

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.everyHour('end-unused-sessions', () => this.endUnused());
  }

  /** Returns the token, of which only a hash is kept. */
  async start(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await this.database.manager.insert(SessionEntity, {
      userId,
      tokenHash: hashOf(token),
      lastUsedAt: this.clock.now(),
    });
    return token;
  }

  async accountOf(token: string): Promise<Account | null> {
    const tokenHash = hashOf(token);
    this.awaitedHashes.push(tokenHash);
    const found = (await (this.nextLookup ??= this.lookUpAwaited())).get(tokenHash);
    if (!found) return null;
    const { lastUsedAt, ...account } = found;
    const now = this.clock.now();
    const unusedMs = now.getTime() - lastUsedAt.getTime();
    if (unusedMs >= LONGEST_UNUSED_MS) return null;
    // Stamping once a day keeps reads from becoming writes.
    if (unusedMs >= DAY_MS) {
      await this.database.manager.update(SessionEntity, { id: account.sessionId }, { lastUsedAt: now });
    }
    return account;
  }

  async end(id: string): Promise<void> {
    await this.database.manager.delete(SessionEntity, { id });
  }

  async endAllOf(userId: string): Promise<void> {
    await this.database.manager.delete(SessionEntity, { userId });
  }

  /** Requests that arrive together share one query. Nothing is cached, so a sign-out holds at once everywhere. */
  private async lookUpAwaited(): Promise<Map<string, FoundSession>> {
    await setImmediate();
    this.nextLookup = undefined;
    const rows = await this.database.query<(FoundSession & { tokenHash: string })[]>(
      `SELECT u.id, s.id AS "sessionId", u.role, u.display_name AS "displayName", u.locale,
              u.shop_id AS "shopId", s.last_used_at AS "lastUsedAt", s.token_hash AS "tokenHash"
       FROM sessions s JOIN users u ON u.id = s.user_id
       WHERE s.token_hash = ANY($1)`,
      [this.awaitedHashes.splice(0)],
    );
    return new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
  }

  private async endUnused(): Promise<void> {
    const oldestKept = new Date(this.clock.now().getTime() - LONGEST_UNUSED_MS);
    await this.database.manager.delete(SessionEntity, { lastUsedAt: LessThanOrEqual(oldestKept) });
  }
}

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
