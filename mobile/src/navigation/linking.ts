import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { useSession } from '@/stores/session';

import { allRoutes } from './areas';
import type { RootParams } from './types';

// React Navigation leaves out a value that reads "undefined". A form's starting values may be health data.
const stringify = { preset: () => 'undefined' };

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['carebinder://'],
  config: {
    screens: {
      ...Object.fromEntries(allRoutes().map(([name, { path }]) => [name, { path, stringify }])),
      // The tabs read the profile from this route, so its type is not that of a nested navigator.
      Profile: {
        path: 'profiles/:profileId',
        screens: {
          Binder: 'binder',
          Journal: 'journal',
          Emergency: 'emergency',
          Documents: 'documents',
          Assistant: 'assistant',
        },
      } as { path: string },
    },
  },
  getStateFromPath(path, config) {
    // The tabs need a session, and Emergency does not.
    const isSignedIn = useSession.getState().status === 'signedIn';
    return getStateFromPath(
      isSignedIn ? path : path.replace(/^\/?profiles\/([^/]+)\/emergency\/?$/, '/emergency/$1'),
      config,
    );
  },
};
