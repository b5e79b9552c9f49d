import { queryClient } from '@/hooks/queryClient';
import { pagesQuery } from '@/hooks/usePagedRecords';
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
  readAhead: (profileId) => queryClient.prefetchInfiniteQuery(pagesQuery(profileId, 'journalEntry', {})),
};
