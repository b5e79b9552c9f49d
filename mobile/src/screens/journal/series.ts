import { choiceLabel } from '@care-binder/core/format';
import { JOURNAL_CATEGORIES } from '@care-binder/core/records';
import type { JournalCategory, TrendDay } from '@care-binder/core/summaries';

import { avatarColors } from '@/constants/theme';

/** One line of a chart. Each has a shape as well as a colour, for readers who cannot tell the colours apart. */
export interface Series {
  label: string;
  color: string;
  symbol: 'circle' | 'square' | 'diamond' | 'triangleUp' | 'triangleDown' | 'plus';
  /** One a day. Null is a gap. */
  values: (number | null)[];
}

const [teal, green, violet, indigo, ochre, slate] = avatarColors;

const LOOKS: Record<JournalCategory, Pick<Series, 'color' | 'symbol'>> = {
  symptom: { color: teal, symbol: 'circle' },
  sleep: { color: indigo, symbol: 'diamond' },
  behavior: { color: violet, symbol: 'square' },
  trigger: { color: ochre, symbol: 'triangleUp' },
  improvement: { color: green, symbol: 'plus' },
  question: { color: slate, symbol: 'triangleDown' },
};

/** Nothing, when no day has a value. */
function seriesOf(category: JournalCategory, values: (number | undefined)[]): Series[] {
  if (values.every((value) => value === undefined)) return [];
  return [{ label: choiceLabel(category), ...LOOKS[category], values: values.map((value) => value ?? null) }];
}

export function severitySeries(days: TrendDay[]): Series[] {
  return JOURNAL_CATEGORIES.flatMap((category) =>
    seriesOf(
      category,
      days.map(({ severity }) => severity[category]),
    ),
  );
}

export function sleepSeries(days: TrendDay[]): Series[] {
  return seriesOf(
    'sleep',
    days.map(({ sleepHours }) => sleepHours),
  );
}
