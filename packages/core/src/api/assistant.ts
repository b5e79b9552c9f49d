import * as z from 'zod/mini';

import { JOURNAL_CATEGORIES, LIMITS } from '../records';

const text = z.string().check(z.maxLength(LIMITS.textCharacters));
const names = z.array(text).check(z.maxLength(1000));

/** Strict, so that nothing beyond these four fields can reach a model. */
export const assistantSummary = z.strictObject({
  ageYears: z.int().check(z.gte(0)),
  diagnoses: names,
  medications: names,
  journalCategories: z.array(z.enum(JOURNAL_CATEGORIES)).check(z.maxLength(10_000)),
});

export const assistantRequest = z.strictObject({ message: text.check(z.regex(/\S/)), summary: assistantSummary });

export const assistantReply = z.object({ text: z.string(), emergency: z.boolean() });

export type AssistantSummary = z.output<typeof assistantSummary>;
export type AssistantRequest = z.input<typeof assistantRequest>;
export type AssistantReply = z.output<typeof assistantReply>;
