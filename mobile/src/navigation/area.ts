import type { CalendarDate } from '@care-binder/core/dates';
import type { BinderRecord, Kind } from '@care-binder/core/records';
import type { ComponentType } from 'react';

import type { KindFormProps } from '@/forms/RecordForm';

import type { RootParams, ScreenProps, TabName } from './types';

/** A function, so that a screen's code is evaluated when it is first shown and not at launch. */
type Later<Props> = () => ComponentType<Props>;

export interface ProfileProps {
  profileId: string;
}

export interface Route<Name extends keyof RootParams> {
  /** In the browser, and after `carebinder://`. Only ids and choices belong in it, never what someone typed. */
  path: string;
  screen: Later<ScreenProps<Name>>;
  /** Rises from the foot instead of sliding in. */
  isForm?: boolean;
  /** When it exists. The first route of a stage is that stage's first screen. The default is `signedIn`. */
  stage?: Stage | 'always';
}

export type Stage = 'disclaimer' | 'serverAddress' | 'signedOut' | 'signedIn';

/** The screens behind the routes `Section`, `Record` and `RecordForm`, for one kind. */
export interface KindViews<K extends Kind> {
  section?: Later<ProfileProps>;
  /** Without one, the record's fields are listed. */
  detail?: Later<{ record: BinderRecord<K> }>;
  form?: Later<KindFormProps<K>>;
}

/** What one folder of screens adds to the app. */
export interface Area<Params = object> {
  routes: { [Name in keyof Params & keyof RootParams]: Route<Name> };
  kinds?: { [K in Kind]?: KindViews<K> };
  tabs?: { [Name in TabName]?: Later<ProfileProps> };
  /** Shown on the Binder's first screen, above the sections. Each renders nothing when it has nothing to say. */
  binderCards?: Later<ProfileProps>[];
  /** Reads what its screens open with while the Binder is looked at, so that a tap draws them at once. */
  readAhead?: (profileId: string, today: CalendarDate) => Promise<unknown>;
}
