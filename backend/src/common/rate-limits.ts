import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource, LessThan } from 'typeorm';
import { Jobs } from '../jobs/jobs.service.ts';
import { ApiError } from './api-error.ts';
import { keyedHash } from './keyed-hash.ts';
import { RateLimitEntity } from './rate-limit.entity.ts';
import { Settings } from './settings.ts';

export interface RateLimit {
  /** What is counted, in the plural. The refusal shows it: "plate lookups". */
  name: string;
  points: number;
  seconds: number;
}

/** Counts in PostgreSQL, so that a limit holds across servers. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    jobs: Jobs,
  ) {
    jobs.everyHour('forget-rate-limits', () => this.forgetExpired());
  }

  /** Counts one use by `who`, or throws `rate_limited`. It takes a connection: call it outside transactions. */
  async consume(limit: RateLimit, who: string): Promise<void> {
    const limiter = new RateLimiterPostgres({
      storeClient: this.database,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.points,
      duration: limit.seconds,
    });
    try {
      await limiter.consume(keyedHash(this.settings.appSecret, who));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new ApiError(
        'rate_limited',
        `The limit is ${limit.points} ${limit.name} in ${limit.seconds} seconds`,
        {
          retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000),
        },
      );
    }
  }

  private async forgetExpired(): Promise<void> {
    // The library stamps its rows by the system's time, not by our clock.
    await this.database.manager.delete(RateLimitEntity, { expire: LessThan(String(Date.now())) });
  }
}
