import type { Area } from '@/navigation/area';

import { ChangePasswordScreen } from '../settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { HomeCountryScreen } from '../settings/HomeCountryScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { PaywallReason } from '../subscription/Paywall';
import { PaywallScreen } from '../subscription/PaywallScreen';
import { ConflictScreen } from '../sync/ConflictScreen';
import { SyncAttention } from '../sync/SyncAttention';
import { SyncScreen } from '../sync/SyncScreen';
import { DisclaimerScreen, WelcomeScreen } from './Disclaimer';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { ServerAddressScreen } from './ServerAddress';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export interface AccountParams {
  Welcome: undefined;
  ServerAddress: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  HomeCountry: undefined;
  Disclaimer: undefined;
  Paywall: { reason?: PaywallReason } | undefined;
  Sync: undefined;
  Conflict: { profileId: string; conflictId: string };
}

export const accountArea: Area<AccountParams> = {
  routes: {
    Welcome: { path: 'welcome', screen: () => WelcomeScreen, stage: 'disclaimer' },
    ServerAddress: { path: 'server', screen: () => ServerAddressScreen, stage: 'serverAddress' },
    SignIn: { path: 'sign-in', screen: () => SignInScreen, stage: 'signedOut' },
    SignUp: { path: 'sign-up', screen: () => SignUpScreen, stage: 'signedOut' },
    ResetPassword: { path: 'reset-password', screen: () => ResetPasswordScreen, stage: 'signedOut' },
    Settings: { path: 'settings', screen: () => SettingsScreen },
    ChangePassword: { path: 'settings/password', screen: () => ChangePasswordScreen },
    DeleteAccount: { path: 'settings/delete-account', screen: () => DeleteAccountScreen },
    HomeCountry: { path: 'settings/country', screen: () => HomeCountryScreen },
    Disclaimer: { path: 'settings/disclaimer', screen: () => DisclaimerScreen },
    Paywall: { path: 'subscription', screen: () => PaywallScreen },
    Sync: { path: 'settings/sync', screen: () => SyncScreen },
    Conflict: { path: 'profiles/:profileId/conflicts/:conflictId', screen: () => ConflictScreen },
  },
  binderCards: [() => SyncAttention],
};
