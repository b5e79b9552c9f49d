import { queryClient } from '@/hooks/queryClient';
import { recentQuery } from '@/hooks/useBinder';
import type { Area } from '@/navigation/area';

import { ChangeDoseScreen } from './ChangeDoseScreen';
import { MedicationDetail } from './MedicationDetail';
import { MedicationForm } from './MedicationForm';
import { MedicationsScreen } from './MedicationsScreen';
import { ReviewScreen } from './ReviewScreen';
import { RivalsCard } from './RivalsCard';

export interface MedicationsParams {
  ChangeDose: { profileId: string; id: string };
  ReviewMedications: { profileId: string };
}

export const medicationsArea: Area<MedicationsParams> = {
  routes: {
    ChangeDose: { path: 'profiles/:profileId/change-dose/:id', screen: () => ChangeDoseScreen, isForm: true },
    ReviewMedications: { path: 'profiles/:profileId/review-medications', screen: () => ReviewScreen },
  },
  kinds: {
    medication: { section: () => MedicationsScreen, detail: () => MedicationDetail, form: () => MedicationForm },
  },
  binderCards: [() => RivalsCard],
  readAhead: () => queryClient.prefetchQuery(recentQuery('medication')),
};
