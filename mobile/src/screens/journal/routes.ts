import type { Area } from '@/navigation/area';

import { JournalEntryForm } from './JournalEntryForm';
import { JournalScreen } from './JournalScreen';
import { TrendsScreen } from './TrendsScreen';

export interface JournalParams {
  Trends: { profileId: string };
}

export const journalArea: Area<JournalParams> = {
  routes: { Trends: { path: 'profiles/:profileId/trends', screen: () => TrendsScreen } },
  tabs: { Journal: () => JournalScreen },
  kinds: { journalEntry: { form: () => JournalEntryForm } },
};
