import { catalogueRoutes, type Model, type SpecRecord } from '@chageun/domain/contracts/catalogue';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { notFound } from '../common/api-error.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { CatalogueService } from './catalogue.service.ts';

/** Enough to fill a garage in one sitting, and too few to copy the operator's table. */
const PLATE_LOOKUPS: RateLimit = { name: 'plate lookups', points: 60, seconds: 3600 };

@Controller()
export class CatalogueController {
  constructor(
    private readonly catalogue: CatalogueService,
    private readonly rateLimits: RateLimits,
  ) {}

  @Handles(catalogueRoutes.models)
  async models(): Promise<{ items: Model[] }> {
    return { items: await this.catalogue.listModels() };
  }

  @Handles(catalogueRoutes.lookUp)
  async lookUp(
    @Caller() caller: Account,
    @Input() { query }: InputOf<typeof catalogueRoutes.lookUp>,
  ): Promise<SpecRecord> {
    await this.rateLimits.consume(PLATE_LOOKUPS, caller.id);
    const record = await this.catalogue.findSpec(query.plate);
    if (!record) throw notFound('plate');
    return record;
  }
}
