import { t } from '@care-binder/core/i18n';
import { createElement, useEffect, type ReactElement } from 'react';

import { CrashGuard } from '@/components/CrashGuard';
import { OverTabBar } from '@/components/Screen';
import { useRecord } from '@/hooks/useBinder';
import { createTabNavigator } from '@/platform/navigators';
import { MissingRecord } from '@/screens/records/MissingRecord';
import { withdrawAction } from '@/stores/toast';

import { allAreas } from './areas';
import { TAB_ICONS, TabBar } from './TabBar';
import type { ScreenProps, TabName, TabParams } from './types';

const Tabs = createTabNavigator<TabParams>();

export function ProfileTabs({ route }: ScreenProps<'Profile'>): ReactElement {
  const { profileId } = route.params;
  const profile = useRecord('profile', profileId);
  useEffect(() => withdrawAction, [profileId]);
  if (profile.data === null) return <MissingRecord kind="profile" query={profile} />;

  // The key drops every tab's state when the child changes, so that nothing of a sibling's stays on screen.
  return (
    <Tabs.Navigator
      key={profileId}
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <OverTabBar value>
          <CrashGuard>{children}</CrashGuard>
        </OverTabBar>
      )}
    >
      {(Object.keys(TAB_ICONS) as TabName[]).map((name) => {
        const screen = allAreas().find(({ tabs }) => tabs?.[name])?.tabs?.[name];
        return (
          screen && (
            <Tabs.Screen key={name} name={name} options={{ title: t(`common.tabs.${name}`) }}>
              {() => createElement(screen(), { profileId })}
            </Tabs.Screen>
          )
        );
      })}
    </Tabs.Navigator>
  );
}
