import { expect, it } from 'vitest';

import type { Change } from '../../records';
import { moveSituation, moveStep, nextStepOrder, situationsOf, type Step } from '..';

function stepsOf(...rows: [text: string, order: number, situation?: string][]): Step[] {
  return rows.map(([text, order, situation]) => ({
    id: text,
    kind: 'escalationStep',
    profileId: 'sam',
    updatedAt: '2027-01-06T00:00:00Z',
    data: { text, order, situation },
  }));
}

function outline(steps: Step[], changes: Change[] = []): string[] {
  const edited = steps.map((step) => {
    const change = changes.find(({ id }) => id === step.id);
    return change?.action === 'update' ? { ...step, data: { ...step.data, ...change.fields } } : step;
  }) as Step[];
  return situationsOf(edited.sort((a, b) => a.data.order - b.data.order)).map(
    ({ name, steps: inOrder }) => `${name}: ${inOrder.map(({ id }) => id).join('')}`,
  );
}

const mixed = stepsOf(['a', 0, 'Seizure'], ['x', 1, 'Tube out'], ['b', 4, 'seizure'], ['c', 7, 'Seizure'], ['g', 8]);

it('groups steps by situation, however it was capitalized', () => {
  expect(outline(mixed)).toEqual(['Seizure: abc', 'Tube out: x', ': g']);
});

it('puts a new step after all the others', () => {
  expect([nextStepOrder([]), nextStepOrder(mixed)]).toEqual([0, 9]);
});

it('moves a step by editing only the two that change places', () => {
  const changes = moveStep(situationsOf(mixed)[0]!, 2, -1);
  expect(changes).toHaveLength(2);
  expect(outline(mixed, changes)).toEqual(['Seizure: acb', 'Tube out: x', ': g']);
});

it('moves a step past one that another device gave the same position', () => {
  const tied = stepsOf(['a', 3], ['b', 3], ['c', 4]);
  expect(outline(tied, moveStep(situationsOf(tied)[0]!, 0, 1))).toEqual([': bac']);
});

it('does not move the first step up', () => {
  expect(moveStep(situationsOf(mixed)[0]!, 0, -1)).toEqual([]);
});

it('moves a whole situation with its steps in their order', () => {
  expect(outline(mixed, moveSituation(situationsOf(mixed), 0, 1))).toEqual(['Tube out: x', 'Seizure: abc', ': g']);
});
