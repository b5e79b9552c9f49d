import { t } from '../i18n';

export const KG_PER_LB = 0.45359237;

export type WeightUnit = 'kg' | 'lb';

export function roundTo(decimals: number, value: number): number {
  return Number(value.toFixed(decimals));
}

/** Kilograms as they were typed. Only a figure converted from pounds is rounded, and less so for a baby. */
export function weightIn(unit: WeightUnit, kg: number): number {
  if (unit === 'lb') return roundTo(1, kg / KG_PER_LB);
  return roundTo(3, kg) === kg ? kg : roundTo(kg < 10 ? 2 : 1, kg);
}

/** "20 kg (44 lb)" */
export function formatWeight(kg: number): string {
  return t('common.format.weight', { kg: weightIn('kg', kg), lb: weightIn('lb', kg) });
}
