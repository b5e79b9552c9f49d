import { kindLabel } from '../format';
import { stepsBySituation, type Listing } from '../summaries';
import type { Html } from './html';
import { cautionsOf, listingSection } from './listing';
import { list, subheading, together } from './parts';

export function stepsOnPaper(steps: Listing<'escalationStep'>): Html {
  return listingSection(
    kindLabel('escalationStep', 'many'),
    steps,
    stepsBySituation(steps.entries).map(({ label, entries }) =>
      together(
        subheading(label),
        list(
          entries.map((step) => [step.data.text, cautionsOf(step)]),
          { numbered: true },
        ),
      ),
    ),
  );
}
