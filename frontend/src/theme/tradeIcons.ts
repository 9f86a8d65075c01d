import type { Trade } from '@chageun/domain/contracts/shops';
import type { IconName } from './icons';

export const TRADE_ICON: Record<Trade | 'other', IconName> = {
  oil: 'oil',
  brakes: 'car-brake-alert',
  ev: 'car-electric-outline',
  tyres: 'tire',
  alignment: 'steering',
  battery: 'car-battery',
  climate: 'air-conditioner',
  engine: 'engine-outline',
  transmission: 'car-shift-pattern',
  body: 'spray',
  inspection: 'clipboard-check-outline',
  other: 'wrench-outline',
};
