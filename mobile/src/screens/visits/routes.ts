import type { Area } from '@/navigation/area';

import { QuestionDetail } from '../questions/QuestionDetail';
import { QuestionForm } from '../questions/QuestionForm';
import { QuestionsScreen } from '../questions/QuestionsScreen';
import { VisitDetail } from './detail/VisitDetail';
import { RescheduleScreen } from './form/RescheduleScreen';
import { VisitForm } from './form/VisitForm';
import { NextVisitCard } from './NextVisitCard';
import { readVisitsAhead } from './readAhead';
import { VisitSheetScreen } from './sheet/VisitSheetScreen';
import { VisitsScreen } from './VisitsScreen';

export interface VisitsParams {
  VisitSheet: { profileId: string; id: string };
  Reschedule: { profileId: string; id: string };
}

export const visitsArea: Area<VisitsParams> = {
  routes: {
    VisitSheet: { path: 'profiles/:profileId/visit-sheet/:id', screen: () => VisitSheetScreen },
    Reschedule: { path: 'profiles/:profileId/reschedule/:id', screen: () => RescheduleScreen, isForm: true },
  },
  kinds: {
    visit: { section: () => VisitsScreen, detail: () => VisitDetail, form: () => VisitForm },
    question: { section: () => QuestionsScreen, detail: () => QuestionDetail, form: () => QuestionForm },
  },
  binderCards: [() => NextVisitCard],
  readAhead: (profileId, today) => readVisitsAhead(profileId, today),
};
