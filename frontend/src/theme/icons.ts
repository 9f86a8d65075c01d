import type { ExpenseCategory } from '@chageun/domain/contracts/log';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const CATEGORY_ICON: Record<ExpenseCategory, IconName> = {
  fuel: 'gas-station-outline',
  charging: 'ev-station',
  maintenance: 'oil',
  repair: 'wrench-outline',
  insurance: 'shield-car',
  tax: 'bank-outline',
  parking: 'parking',
  toll: 'boom-gate-outline',
  wash: 'car-wash',
  other: 'dots-horizontal',
};
