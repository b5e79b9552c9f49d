import { useState, type ComponentType, type ReactElement } from 'react';

import { CrashGuard } from '@/components/CrashGuard';
import { createStackNavigator } from '@/platform/navigators';
import { useHolds } from '@/stores/holds';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

import type { Stage } from './area';
import { allRoutes } from './areas';
import { ProfileTabs } from './ProfileTabs';
import type { RootParams } from './types';

const Stack = createStackNavigator<RootParams>();

// Forms rise like sheets but stay cards: iOS would draw a true modal over our confirmations and toasts.
const rising = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

function useStage(): Stage {
  const hasAccepted = useSettings(({ disclaimerAcceptedAt }) => !!disclaimerAcceptedAt);
  const hasServer = useSettings(({ serverUrl }) => serverUrl !== '');
  const hasSession = useSession(({ status }) => status === 'signedIn');
  const hasBinder = useSession(({ owner }) => owner !== null);
  const isHeld = useHolds((holds) => holds > 0) && hasBinder;
  const [isInside, setInside] = useState(hasSession);
  if (isInside !== hasSession && (hasSession || !isHeld)) setInside(hasSession);

  if (!hasAccepted) return 'disclaimer';
  if (isInside) return 'signedIn';
  return hasServer ? 'signedOut' : 'serverAddress';
}

export function RootStack(): ReactElement {
  const stage = useStage();
  const routesOf = (wanted: Stage | 'always'): ReactElement[] =>
    allRoutes()
      .filter(([, route]) => (route.stage ?? 'signedIn') === wanted)
      .map(([name, { screen, isForm }]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={screen as () => ComponentType}
          options={isForm ? rising : undefined}
        />
      ));

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
    >
      {routesOf(stage)}
      {stage === 'signedIn' && <Stack.Screen name="Profile" getComponent={() => ProfileTabs} />}
      {routesOf('always')}
    </Stack.Navigator>
  );
}
