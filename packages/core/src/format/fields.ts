import { t, type Catalogue } from '../i18n';
import { definitionOf, type Choice, type Field, type FieldType, type Kind } from '../records';
import { formatLongDate, formatMoment } from './dates';
import { formatPhone, type CountryCode } from './phone';
import { formatWeight } from './weight';

export interface DescribedField {
  name: string;
  type: FieldType;
  label: string;
  value: string;
}

/** Fields that people never see have no label. */
export function fieldLabel(kind: Kind, name: string): string {
  return t(`records.fields.${kind}.${name}` as 'records.fields.allergy.notes', { defaultValue: '' });
}

export function choiceLabel(choice: Choice): string {
  return t(`records.choices.${choice}`);
}

export function kindLabel(kind: Kind, form: keyof Catalogue['records']['kinds']['allergy']): string {
  return t(`records.kinds.${kind as 'allergy'}.${form}`);
}

function formatValue(type: FieldType, value: unknown, data: Record<string, unknown>, homeCountry: CountryCode): string {
  switch (type) {
    case 'date':
      return formatLongDate(value as string);
    case 'instant':
      return formatMoment(value as string, data.timeZone as string | undefined);
    case 'choice':
      return choiceLabel(value as Choice);
    case 'flag':
      return value ? t('common.yes') : '';
    case 'weight':
      return formatWeight(value as number);
    case 'phone':
      return formatPhone({ phone: value as string, extension: data.extension as string | undefined }, homeCountry);
    case 'tags':
      return (value as string[]).join(', ');
    default:
      return String(value);
  }
}

/** Every filled field of readable data, in words. An extension is part of its phone number. */
export function describeFields(kind: Kind, data: Record<string, unknown>, homeCountry: CountryCode): DescribedField[] {
  return Object.entries<Field>(definitionOf(kind).fields)
    .filter(
      ([name, { type }]) => type !== 'internal' && data[name] !== undefined && !(name === 'extension' && data.phone),
    )
    .map(([name, { type }]) => ({
      name,
      type,
      label: fieldLabel(kind, name),
      value: formatValue(type, data[name], data, homeCountry),
    }))
    .filter(({ value }) => value !== '');
}

/** The parts that are there, as one line. */
export function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
