import type { Area } from '@/navigation/area';

import { EmergencyScreen, EmergencyTab } from './EmergencyScreen';
import { GapsCard } from './GapsCard';
import { StepDetail } from './StepDetail';
import { StepForm } from './StepForm';
import { StepsSection } from './StepsSection';

export interface EmergencyParams {
  EmergencySummary: { profileId?: string } | undefined;
}

export const emergencyArea: Area<EmergencyParams> = {
  routes: { EmergencySummary: { path: 'emergency/:profileId?', screen: () => EmergencyScreen, stage: 'always' } },
  tabs: { Emergency: () => EmergencyTab },
  kinds: { escalationStep: { section: () => StepsSection, detail: () => StepDetail, form: () => StepForm } },
  binderCards: [() => GapsCard],
};
