import * as z from 'zod/mini';

import { t, type Catalogue } from '../i18n';
import { LIMITS } from './limits';

export type Choice = keyof Catalogue['records']['choices'];

/** `internal` fields link records or describe files. People never type or read them. */
export type FieldType =
  'line' | 'paragraph' | 'date' | 'instant' | 'choice' | 'flag' | 'number' | 'weight' | 'phone' | 'tags' | 'internal';

/** One field of a record: how it is checked, and how forms, search and print treat it. */
export interface Field<Schema extends z.ZodMiniType = z.ZodMiniType> {
  type: FieldType;
  schema: Schema;
  choices?: readonly Choice[];
  optional?: boolean;
}

type Problem = keyof Catalogue['records']['problems'];
type TextField = Field<z.ZodMiniString<string>>;

/** The wording is looked up only when a check fails. */
export function problem(name: Problem, values?: Record<string, string | number>): { error: () => string } {
  return { error: () => t(`records.problems.${name}`, { ...values }) };
}

/** A missing value is "needed"; any other fault gets the named wording. */
function neededOr(name: Problem): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => t(`records.problems.${input === undefined ? 'required' : name}`) };
}

function string(limit: number): z.ZodMiniString<string> {
  return z.string(neededOr('invalid')).check(z.maxLength(limit, problem('tooLong', { limit })));
}

const filled = z.regex(/\S/, problem('required'));
// Shared by most fields, since building a schema for each would slow the launch.
const anyText = string(LIMITS.textCharacters);
const neededText = anyText.check(filled);
const spareText = z.optional(anyText);

export function text(type: 'line' | 'paragraph', limit?: number): TextField {
  return { type, schema: limit === undefined ? neededText : string(limit).check(filled) };
}

export function optionalText(type: 'line' | 'paragraph'): Field<z.ZodMiniOptional<z.ZodMiniString<string>>> {
  return { type, optional: true, schema: spareText };
}

export function optional<Schema extends z.ZodMiniType>(field: Field<Schema>): Field<z.ZodMiniOptional<Schema>> {
  return { ...field, optional: true, schema: z.optional(field.schema) };
}

export function choice<const Choices extends readonly Choice[]>(
  choices: Choices,
): Field<z.ZodMiniType<Choices[number]>> {
  return { type: 'choice', choices, schema: z.enum(choices, problem('choose')) };
}

export function number(min: number, max: number): Field<z.ZodMiniNumber<number>> {
  const outside = problem('range', { min, max });
  return { type: 'number', schema: z.number(outside).check(z.gte(min, outside), z.lte(max, outside)) };
}

export function wholeNumber(min: number, max: number): Field<z.ZodMiniNumber<number>> {
  const outside = problem('wholeRange', { min, max });
  return { type: 'number', schema: z.int(outside).check(z.gte(min, outside), z.lte(max, outside)) };
}

export function internal<Schema extends z.ZodMiniType>(schema: Schema): Field<Schema> {
  return { type: 'internal', schema };
}

export const date: Field<z.ZodMiniType<string>> = { type: 'date', schema: z.iso.date(neededOr('date')) };

export const instant: Field<z.ZodMiniType<string>> = {
  type: 'instant',
  schema: z.iso.datetime({ offset: true, ...neededOr('date') }),
};

export const flag = optional({ type: 'flag', schema: z.boolean(problem('invalid')) });

export const link = optional(internal(z.guid(problem('invalid'))));

export const phone: Field<z.ZodMiniType<string>> = { type: 'phone', schema: z.e164(neededOr('phone')) };

export const extension = optional({
  type: 'line',
  schema: z.string().check(z.regex(/^\d{1,20}$/, problem('extension'))),
});

export const tags = optional({
  type: 'tags',
  schema: z.array(string(200)).check(z.maxLength(100, problem('tooMany', { limit: 100 }))),
});
