import {
  type District,
  type FoundShop,
  type FoundShops,
  NEAREST_SHOPS,
  type Position,
  type Shop,
  type ShopSearch,
  type Trade,
  USUAL_RADIUS_KM,
} from '@chageun/domain/contracts/shops';
import { type Area, areasNamed, areasOf, suggestAreas } from '@chageun/domain/rules/district';
import { distanceKm, mercator } from '@chageun/domain/rules/geography';
import { seoulDate } from '@chageun/domain/rules/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Account } from '../common/account.ts';
import { notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { ClosedDateEntity, ShopDistrictEntity } from './shop.entity.ts';

const SUGGESTIONS = 8;

@Injectable()
export class ShopsService {
  private spelled: { from: string; areas: Area[] } | undefined;

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  async find({
    lat,
    lng,
    district,
    radiusKm = USUAL_RADIUS_KM,
    trades = [],
  }: ShopSearch): Promise<FoundShops> {
    const position = lat === undefined || lng === undefined ? null : { lat, lng };
    if (position && !district) return { items: await this.near(position, radiusKm, trades), districts: [] };

    const areas = areasNamed(district ?? '', await this.areas());
    const shops = await this.select(
      this.database.manager,
      'certified AND district = ANY($2) AND trades @> $3 ORDER BY rating DESC NULLS LAST, name',
      [areas.length === 1 ? areas[0]?.districts : [], trades],
    );
    return { items: nearestFirst(shops, position), districts: areas.map(toDistrict) };
  }

  async suggestDistricts(typed: string): Promise<District[]> {
    return suggestAreas(typed, await this.areas())
      .slice(0, SUGGESTIONS)
      .map(toDistrict);
  }

  /** An owner sees any shop, since a past visit may link to one that has lost its certification. */
  async getFor(caller: Account, id: string): Promise<Shop> {
    if (caller.role === 'shop' && caller.shopId !== id) throw notFound('shop');
    return this.get(id);
  }

  async get(id: string | null, manager = this.database.manager): Promise<Shop> {
    const [shop] = await this.select(manager, 'id = $2', [id]);
    if (!shop) throw notFound('shop');
    return shop;
  }

  async requireCertified(id: string, manager = this.database.manager): Promise<Shop> {
    const shop = await this.get(id, manager);
    if (!shop.certified) throw notFound('certified shop');
    return shop;
  }

  /** The accounts that work for each shop. */
  staff(manager: EntityManager, shopIds: string[]): Promise<{ userId: string; shopId: string }[]> {
    return manager.query(
      `SELECT id AS "userId", shop_id AS "shopId" FROM users WHERE shop_id = ANY($1) AND role = 'shop'`,
      [shopIds],
    );
  }

  async setClosed(manager: EntityManager, shopId: string, date: string, closed: boolean): Promise<void> {
    if (closed)
      await manager
        .createQueryBuilder()
        .insert()
        .into(ClosedDateEntity)
        .values({ shopId, date })
        .orIgnore()
        .execute();
    else await manager.delete(ClosedDateEntity, { shopId, date });
  }

  private async near(position: Position, radiusKm: number, trades: Trade[]): Promise<FoundShop[]> {
    const shops = await this.select(
      this.database.manager,
      `certified AND trades @> $2 ORDER BY point(map_x, map_y) <-> point($3, $4) LIMIT ${NEAREST_SHOPS}`,
      [trades, ...mercator(position)],
    );
    return nearestFirst(
      shops.filter((shop) => distanceKm(position, shop) <= radiusKm),
      position,
    );
  }

  /** Reading the districts is quick and spelling them out is not, so that is redone only after a change. */
  private async areas(): Promise<Area[]> {
    const districts = await this.database.manager.find(ShopDistrictEntity, { order: { name: 'DESC' } });
    const from = JSON.stringify(districts);
    if (this.spelled?.from !== from) this.spelled = { from, areas: areasOf(districts) };
    return this.spelled.areas;
  }

  private select(manager: EntityManager, condition: string, values: unknown[]): Promise<Shop[]> {
    return manager.query(
      `SELECT id, name, lat, lng, district, district_en AS "districtEn", address, phone, services, certified,
              rating, hours, ARRAY(
                SELECT date::text FROM shop_closed_dates WHERE shop_id = shops.id AND date >= $1 ORDER BY date
              ) AS "closedDates"
       FROM shops WHERE ${condition}`,
      [seoulDate(this.clock.now()), ...values],
    );
  }
}

function nearestFirst(shops: Shop[], position: Position | null): FoundShop[] {
  if (!position) return shops.map((shop) => ({ ...shop, distanceKm: null }));
  return shops
    .map((shop) => ({ ...shop, distanceKm: Number(distanceKm(position, shop).toFixed(3)) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

function toDistrict({ name, nameEn, shopCount }: Area): District {
  return { name, nameEn, shopCount };
}
