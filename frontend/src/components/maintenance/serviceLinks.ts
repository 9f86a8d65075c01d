import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import { router } from 'expo-router';
import { findShops } from '../../utils/navigation';

export function openServiceItem(vehicleId: string, { key }: ServiceItem): void {
  router.push({ pathname: '/cars/[id]/service/[key]', params: { id: vehicleId, key } });
}

export function logService(vehicleId: string, item?: ServiceItem): void {
  router.push({
    pathname: '/expense',
    params: { vehicleId, category: 'maintenance', ...(item && { serviceItemIds: item.id }) },
  });
}

export function findShopFor(vehicleId: string, items: readonly ServiceItem[]): void {
  findShops(
    vehicleId,
    items.map(({ key }) => key),
  );
}
