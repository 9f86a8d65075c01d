import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import { router } from 'expo-router';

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
  router.navigate({
    pathname: '/shops',
    params: { vehicleId, services: items.map(({ key }) => key).join(',') },
  });
}
