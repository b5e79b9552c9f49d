import type { AssistantSummary } from '@care-binder/core/api';
import type { JournalCategory } from '@care-binder/core/summaries';

export interface AssistantModel {
  /** Markdown, without the providers line. It rejects when there is no usable answer. */
  reply(message: string, summary: AssistantSummary): Promise<string>;
}

/** How many journal entries each category has, the fullest first. */
export function journalCounts({ journalCategories }: AssistantSummary): [JournalCategory, number][] {
  const counts = new Map<JournalCategory, number>();
  for (const category of journalCategories) counts.set(category, (counts.get(category) ?? 0) + 1);
  return [...counts].sort(([, one], [, other]) => other - one);
}
