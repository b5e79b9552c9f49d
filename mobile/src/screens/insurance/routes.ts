import type { CardSide } from '@care-binder/core/insurance';

import type { Area } from '@/navigation/area';

import { CardScreen } from './CardScreen';
import { FrontDeskScreen } from './FrontDeskScreen';
import { InsuranceDetail } from './InsuranceDetail';
import { InsuranceForm } from './InsuranceForm';
import { InsuranceSection } from './InsuranceSection';

export interface InsuranceParams {
  FrontDesk: { profileId: string };
  InsuranceCard: { profileId: string; planId: string; side: CardSide };
}

export const insuranceArea: Area<InsuranceParams> = {
  // Emergency leads to these two, so they need no session either.
  routes: {
    FrontDesk: { path: 'profiles/:profileId/front-desk', screen: () => FrontDeskScreen, stage: 'always' },
    InsuranceCard: { path: 'profiles/:profileId/card/:planId/:side', screen: () => CardScreen, stage: 'always' },
  },
  kinds: { insurance: { section: () => InsuranceSection, detail: () => InsuranceDetail, form: () => InsuranceForm } },
};
