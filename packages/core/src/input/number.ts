import { KG_PER_LB, roundTo, type WeightUnit } from '../format';
import { t } from '../i18n';
import { isUnreadable, tidy, type Reading } from './typed';

/** A comma is a decimal mark: no field here takes thousands. */
export function readNumber(typed: string): Reading<number> {
  const text = tidy(typed).replace(/[,\u066b]/, '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : { problem: t('common.input.number') };
}

const WEIGHT =
  /^([\d.,\u066b]+)\s*(kgs?|kilos?|kilograms?|g|grams?|lbs?|pounds?)?\.?(?:\s*(\d+)\s*(?:oz|ounces?)\.?)?$/;

/** In kilograms. A unit that was typed wins over the chosen one. */
export function readWeight(typed: string, chosenUnit: WeightUnit): Reading<number> {
  const [, figure = '', unit = chosenUnit, ounces] = tidy(typed).match(WEIGHT) ?? [];
  const amount = readNumber(figure);
  if (isUnreadable(amount)) return amount;
  if (/^[lp]/.test(unit)) return roundTo(6, (amount + Number(ounces ?? 0) / 16) * KG_PER_LB);
  if (ounces) return { problem: t('records.problems.weight') };
  return roundTo(3, unit.startsWith('g') ? amount / 1000 : amount);
}
