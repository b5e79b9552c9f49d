import type { Change } from '@care-binder/core/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';

import { App } from '@/App';
import { binder, replica } from '@/db';
import { queryClient } from '@/hooks/queryClient';
import { useSession, wipeDevice } from '@/stores/session';
import { changeSettings, useSettings } from '@/stores/settings';
import { dismissToast } from '@/stores/toast';
import { saveToken } from '@/sync/token';

export const owner = { serverId: 'test-server', userId: 'test-user', email: 'parent@example.com' };

// No call leaves the process. A test that wants a reply spies on the `api` of '@/sync'.
axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));

// Its timers would keep Jest from exiting.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

interface Launch {
  /** Written to the binder before the launch. */
  changes?: Change[];
  /** Opened as a `carebinder://` link. */
  path?: string;
  /** False gives a first launch. */
  signedIn?: boolean;
}

/** Launches the whole app, with no network, on a device that holds only what is given. */
export async function renderApp({ changes = [], path, signedIn = true }: Launch = {}): Promise<void> {
  await wipeDevice();
  await AsyncStorage.clear();
  queryClient.clear();
  dismissToast();
  useSettings.setState(useSettings.getInitialState(), true);
  useSession.setState(useSession.getInitialState(), true);

  if (signedIn) {
    await changeSettings({ disclaimerAcceptedAt: new Date().toISOString(), serverUrl: 'https://binder.example' });
    await saveToken('test-token');
    await replica.claim(owner, { isNewAccount: true });
    await binder.write(changes);
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `carebinder:/${path}` : null);

  render(<App />);
  await act(() => new Promise<void>((restored) => useSession.subscribe(() => restored())));
}
