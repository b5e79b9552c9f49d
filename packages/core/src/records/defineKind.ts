import * as z from 'zod/mini';

import { t } from '../i18n';
import type { Field } from './fields';

type Fields = Record<string, Field>;
type DataOf<F extends Fields> = z.output<z.ZodMiniObject<{ [Name in keyof F]: F[Name]['schema'] }>>;

/** Messages by field name. */
export type Problems = Record<string, string>;

export interface KindRules<Data> {
  title(data: Data): string;
  /** Lists are ordered by this string, and date ranges are ranges of it. */
  sortKey(data: Data): string;
  newestFirst?: boolean;
  /** The one value that lists filter and count by. */
  facet?(data: Data): string;
  /** Rules that span fields. They run once every field is valid by itself. */
  check?(data: Data): Problems | undefined;
  /** Dates that cannot be in the future. Only a form checks this, since only the device knows what day it is there. */
  pastDates?: readonly (keyof Data & string)[];
}

export interface KindDefinition<Data> extends KindRules<Data> {
  /** In the order that people read them. */
  fields: Record<keyof Data & string, Field>;
  /** Keeps fields that it does not know, since a newer release may have written them. */
  schema: z.ZodMiniType<Data>;
}

export function defineKind<F extends Fields>(fields: F, rules: KindRules<DataOf<F>>): KindDefinition<DataOf<F>> {
  const shape = Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.schema]));
  return { ...rules, fields, schema: z.looseObject(shape) } as unknown as KindDefinition<DataOf<F>>;
}

export function endNotBeforeStart(field: string, start?: string, end?: string): Problems | undefined {
  return start && end && Date.parse(end) < Date.parse(start)
    ? { [field]: t('records.problems.endBeforeStart') }
    : undefined;
}
