import type { Area } from '@/navigation/area';

import { ContactDetail } from './ContactDetail';
import { BinderTab } from './home/BinderTab';
import { SearchScreen } from './search/SearchScreen';
import { AllergiesScreen, AllergyForm } from './sections/allergies';
import { CarePlanDetail, CarePlanForm, CarePlansScreen } from './sections/carePlans';
import { ContactForm, ContactsScreen } from './sections/contacts';
import { DiagnosesScreen, DiagnosisForm } from './sections/diagnoses';
import { EquipmentForm, EquipmentScreen } from './sections/equipment';
import { ImmunizationForm, ImmunizationsScreen } from './sections/immunizations';
import { SetupCard } from './setup/SetupCard';
import { SetupScreen } from './setup/SetupScreen';

export interface BinderParams {
  Search: { profileId: string };
  Setup: { profileId: string };
}

export const binderArea: Area<BinderParams> = {
  routes: {
    Search: { path: 'profiles/:profileId/search', screen: () => SearchScreen },
    Setup: { path: 'profiles/:profileId/setup', screen: () => SetupScreen },
  },
  tabs: { Binder: () => BinderTab },
  binderCards: [() => SetupCard],
  kinds: {
    allergy: { section: () => AllergiesScreen, form: () => AllergyForm },
    carePlan: { section: () => CarePlansScreen, form: () => CarePlanForm, detail: () => CarePlanDetail },
    contact: { section: () => ContactsScreen, form: () => ContactForm, detail: () => ContactDetail },
    diagnosis: { section: () => DiagnosesScreen, form: () => DiagnosisForm },
    equipment: { section: () => EquipmentScreen, form: () => EquipmentForm },
    immunization: { section: () => ImmunizationsScreen, form: () => ImmunizationForm },
  },
};
