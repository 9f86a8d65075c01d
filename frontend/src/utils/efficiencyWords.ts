import type { Efficiency } from '@chageun/domain/rules/efficiency';
import type { EnergyCategory } from '@chageun/domain/rules/expense';
import { i18n } from '../i18n';

export const EFFICIENCY_UNIT: Record<EnergyCategory, string> = { fuel: 'km/L', charging: 'km/kWh' };

export function formatEfficiency(kmPerUnit: number, energy: EnergyCategory, decimals = 1): string {
  return `${kmPerUnit.toFixed(decimals)} ${EFFICIENCY_UNIT[energy]}`;
}

/** `13.8 km/L`, `약 12.0 km/L`, or null when there is no figure. */
export function efficiencyWords(efficiency: Efficiency, energy: EnergyCategory): string | null {
  if (efficiency.kmPerUnit === null) return null;
  const figure = formatEfficiency(efficiency.kmPerUnit, energy);
  return efficiency.estimated ? i18n.t('spending.driving.about', { figure }) : figure;
}
