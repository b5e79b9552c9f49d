import { update, type BinderRecord, type Change } from '../records';
import { fold } from '../text';

export type Step = BinderRecord<'escalationStep'>;

export interface Situation<S extends Step = Step> {
  /** As its first step spells it. Empty for steps that name none. */
  name: string;
  steps: S[];
}

/** Situations come in the order of their first steps. Spellings that differ only in case or accents are one. */
export function situationsOf<S extends Step>(stepsInOrder: readonly S[]): Situation<S>[] {
  const situations = new Map<string, Situation<S>>();
  for (const step of stepsInOrder) {
    const name = step.data.situation?.trim() ?? '';
    const situation = situations.get(fold(name)) ?? { name, steps: [] };
    situation.steps.push(step);
    situations.set(fold(name), situation);
  }
  return [...situations.values()];
}

export function nextStepOrder(steps: readonly Step[]): number {
  return steps.reduce((next, { data }) => Math.max(next, data.order + 1), 0);
}

function swapped<Item>(items: readonly Item[], one: number, other: number): Item[] {
  const [first, second] = [items[one], items[other]];
  if (!first || !second) return [...items];
  return items.map((item, index) => (index === one ? second : index === other ? first : item));
}

/**
 * Deals out the positions that these steps already hold, so that as few as possible are edited.
 * Two devices can have given two steps the same position, so ties are spread apart.
 */
function arrange(steps: readonly Step[]): Change[] {
  const positions = steps.map(({ data }) => data.order).sort((a, b) => a - b);
  let order = -1;
  return steps.flatMap((step, index) => {
    order = Math.max(order + 1, positions[index] ?? 0);
    return order === step.data.order ? [] : [update(step, { order })];
  });
}

export function moveStep({ steps }: Situation, index: number, by: -1 | 1): Change[] {
  return arrange(swapped(steps, index, index + by));
}

export function moveSituation(situations: readonly Situation[], index: number, by: -1 | 1): Change[] {
  return arrange(swapped(situations, index, index + by).flatMap(({ steps }) => steps));
}

/** The other steps of this one's situation, if a new name for it would part them. A move to an existing one does not count. */
export function stepsLeftBehind(step: Step, name: string | undefined, all: readonly Step[]): Step[] {
  const inSituation = (situation = ''): Step[] =>
    all.filter(({ data }) => fold(data.situation ?? '') === fold(situation));
  const before = step.data.situation;
  if (!name || !before || name === before || (fold(name) !== fold(before) && inSituation(name).length > 0)) return [];
  return inSituation(before).filter(({ id }) => id !== step.id);
}
