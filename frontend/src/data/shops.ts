import {
  type District,
  type FoundShops,
  type Shop,
  shopRoutes,
  type ShopSearch,
} from '@chageun/domain/contracts/shops';
import { call } from './client';

export const shopKeys = {
  found: (search: ShopSearch | null) => ['shops', 'found', search] as const,
  districts: (typed: string) => ['shops', 'districts', typed] as const,
  one: (id: string) => ['shops', 'one', id] as const,
};

export function findShops({ trades, ...place }: ShopSearch): Promise<FoundShops> {
  return call(shopRoutes.find, { query: { ...place, trades: trades?.join() } });
}

export async function fetchDistricts(typed: string): Promise<District[]> {
  return (await call(shopRoutes.districts, { query: { typed } })).items;
}

export function fetchShop(id: string): Promise<Shop> {
  return call(shopRoutes.get, { params: { id } });
}
