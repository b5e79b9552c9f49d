import type { Area } from '@/navigation/area';

import { DeleteProfileScreen } from './DeleteProfileScreen';
import { NewProfileScreen, ProfileForm } from './ProfileForm';
import { ProfilesScreen } from './ProfilesScreen';

export interface ProfilesParams {
  Profiles: undefined;
  NewProfile: undefined;
  DeleteProfile: { profileId: string };
}

export const profilesArea: Area<ProfilesParams> = {
  routes: {
    Profiles: { path: '', screen: () => ProfilesScreen },
    NewProfile: { path: 'new-profile', screen: () => NewProfileScreen, isForm: true },
    DeleteProfile: { path: 'profiles/:profileId/delete', screen: () => DeleteProfileScreen, isForm: true },
  },
  kinds: { profile: { form: () => ProfileForm } },
};
