import type { Shop } from '@chageun/domain/contracts/shops';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchShop, shopKeys } from '../../data/shops';

export function useShop(id: string): UseQueryResult<Shop> {
  return useQuery({ queryKey: shopKeys.one(id), queryFn: () => fetchShop(id) });
}
