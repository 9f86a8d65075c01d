import type { InputOf } from '@chageun/domain/contracts/route';
import { type District, type FoundShops, type Shop, shopRoutes } from '@chageun/domain/contracts/shops';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { ShopsService } from './shops.service.ts';

@Controller()
export class ShopsController {
  constructor(private readonly shops: ShopsService) {}

  @Handles(shopRoutes.find)
  find(@Input() { query }: InputOf<typeof shopRoutes.find>): Promise<FoundShops> {
    return this.shops.find(query);
  }

  @Handles(shopRoutes.districts)
  async districts(@Input() { query }: InputOf<typeof shopRoutes.districts>): Promise<{ items: District[] }> {
    return { items: await this.shops.suggestDistricts(query.typed) };
  }

  @Handles(shopRoutes.get)
  get(@Caller() caller: Account, @Input() { params }: InputOf<typeof shopRoutes.get>): Promise<Shop> {
    return this.shops.getFor(caller, params.id);
  }
}
