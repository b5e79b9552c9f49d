import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParams } from '@/screens/account/routes';
import type { AssistantParams } from '@/screens/assistant/routes';
import type { BinderParams } from '@/screens/binder/routes';
import type { DocumentsParams } from '@/screens/documents/routes';
import type { EmergencyParams } from '@/screens/emergency/routes';
import type { ExportParams } from '@/screens/export/routes';
import type { InsuranceParams } from '@/screens/insurance/routes';
import type { JournalParams } from '@/screens/journal/routes';
import type { MedicationsParams } from '@/screens/medications/routes';
import type { ProfilesParams } from '@/screens/profiles/routes';
import type { RecordsParams } from '@/screens/records/routes';
import type { VisitsParams } from '@/screens/visits/routes';

export type TabName = 'Binder' | 'Journal' | 'Emergency' | 'Documents' | 'Assistant';
export type TabParams = Record<TabName, undefined>;

type AllParams = { Profile: { profileId: string; screen?: TabName } } & AccountParams &
  AssistantParams &
  BinderParams &
  DocumentsParams &
  EmergencyParams &
  ExportParams &
  InsuranceParams &
  JournalParams &
  MedicationsParams &
  ProfilesParams &
  RecordsParams &
  VisitsParams;

export type RootParams = { [Name in keyof AllParams]: AllParams[Name] };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type RootNavigation = NativeStackNavigationProp<RootParams>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
