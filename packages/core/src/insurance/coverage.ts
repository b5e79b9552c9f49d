import type { CalendarDate } from '../dates';
import { INSURANCE_RANKS, type RecordData } from '../records';

export type Coverage = 'current' | 'later' | 'past';

type Rank = (typeof INSURANCE_RANKS)[number];
type CoverageDates = Pick<RecordData<'insurance'>, 'startsOn' | 'endsOn'>;

/** A plan covers both its first and its last day. */
export function coverageOf({ startsOn, endsOn }: CoverageDates, today: CalendarDate): Coverage {
  if (endsOn && endsOn < today) return 'past';
  return startsOn && startsOn > today ? 'later' : 'current';
}

/** Current and later plans keep their order, which is primary first. Of past plans, the last to end comes first. */
export function plansByCoverage<Plan extends { data: CoverageDates }>(
  plans: readonly Plan[],
  today: CalendarDate,
): Record<Coverage, Plan[]> {
  const groups: Record<Coverage, Plan[]> = { current: [], later: [], past: [] };
  for (const plan of plans) groups[coverageOf(plan.data, today)].push(plan);
  groups.past.sort((one, other) => other.data.endsOn!.localeCompare(one.data.endsOn!));
  return groups;
}

/** The first rank that no current plan has, for a new plan to start with. */
export function nextRank(plans: readonly { data: RecordData<'insurance'> }[], today: CalendarDate): Rank {
  const taken = plansByCoverage(plans, today).current.map(({ data }) => data.rank);
  return INSURANCE_RANKS.find((rank) => !taken.includes(rank)) ?? 'other';
}
