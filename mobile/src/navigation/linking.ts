import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';

import { useSession } from '@/stores/session';

import { allRoutes } from './areas';

// React Navigation leaves out a value that reads "undefined". A form's starting values may be health data.
const stringify = { preset: () => 'undefined' };

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['carebinder://'],
  config: {
    screens: {
      ...Object.fromEntries(allRoutes().map(([name, { path }]) => [name, { path, stringify }])),
      Profile: {
        path: 'profiles/:profileId',
        screens: {
          Binder: 'binder',
          Journal: 'journal',
          Emergency: 'emergency',
          Documents: 'documents',
          Assistant: 'assistant',
        },
      },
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
