import { create } from '@care-binder/core/records';
import { act, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { serverAddressProblem } from '@/account/serverAddress';
import { App } from '@/App';
import { replica } from '@/db';
import { restoreSession, useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { api, syncNow } from '@/sync';
import { saveToken } from '@/sync/token';
import { owner, renderApp } from '@jest-support/renderApp';

const secureStore = jest.requireMock('expo-secure-store');
const { keychain } = secureStore;
const { announceNetworkChange } = jest.requireMock('@react-native-community/netinfo');

const id = randomUUID();
const changes = [create('profile', id, id, { name: 'Sam', dateOfBirth: '2019-03-02' })];
const health = (serverId) => ({ version: '0.1.0', serverId, billing: 'local', mail: false });

let calls = [];
/** Reply bodies by address. A body with a `code` is a 401, and any other address is out of reach. */
let replies = {};

const appStateListeners = new Set<(state) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

beforeEach(() => {
  calls = [];
  replies = {};
  keychain.unreadable = false;
  axios.defaults.adapter = async ({ url }) => {
    calls.push({ url });
    const body = await replies[url];
    if (!body) throw new Error('Network Error');
    return { status: body.code ? 401 : 200, data: JSON.stringify(body) };
  };
});

const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const syncCalls = () => calls.filter(({ url }) => url.endsWith('/sync'));

describe('the server address', () => {
  it('is proved by a call before anyone signs in, and the token goes to the keychain', async () => {
    await renderApp({ signedIn: false });
    await press('I understand and accept');
    await type('Server address', 'binder.exmaple');
    await press('Connect');
    expect(await screen.findByText(/No Care Binder server answered at https:\/\/binder.exmaple\./)).toBeOnTheScreen();
    expect(useSettings.getState().serverUrl).toBe('');

    const user = { id: 'user', email: owner.email, disclaimerAcceptedAt: '', createdAt: '' };
    replies['https://binder.example/health'] = health('home');
    replies['https://binder.example/auth/signin'] = { token: 'fresh', user };
    await type('Server address', ' HTTPS://Binder.example/sign-in ');
    await press('Connect');
    await type('Email', owner.email);
    expect(screen.getByText('https://binder.example')).toBeOnTheScreen();
    await type('Password', 'correct horse battery');
    await press('Sign in');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    expect([...keychain.items.values()]).toEqual(['fresh']);
    expect(await replica.owner()).toEqual({ serverId: 'home', userId: 'user', email: owner.email });
  });

  it.each(['', 'my server', 'mum@example.com', 'https://'])('cannot be "%s"', (typed) => {
    expect(serverAddressProblem(typed)).toMatch(/Enter an address/);
  });

  it('must be https in a release build', () => {
    const release = jest.replaceProperty(globalThis as typeof globalThis & { __DEV__: boolean }, '__DEV__', false);
    const problem = serverAddressProblem('http://192.168.1.5:3000');
    release.restore();

    expect(problem).toMatch(/must start with https/);
  });

  async function changeServerTo(serverId) {
    replies['https://new.example/health'] = health(serverId);
    await renderApp({ changes, path: '/settings' });
    await press('Change server');
    await type('Server address', 'new.example');
    await press('Connect');
    await waitFor(() => expect(useSettings.getState().serverUrl).toBe('https://new.example'));
    await act(syncNow);
    return calls.filter(({ url }) => url.startsWith('https://new.example') && !url.endsWith('/health'));
  }

  it('can follow a server that moved, with the session kept', async () => {
    expect(await changeServerTo(owner.serverId)).not.toEqual([]);
    expect(useSession.getState().status).toBe('signedIn');
  });

  it('sends another server neither the token nor a record, and keeps the binder', async () => {
    expect(await changeServerTo('another')).toEqual([]);
    expect(await screen.findByRole('button', { name: 'Emergency for Sam' })).toBeOnTheScreen();
  });
});

describe('the keychain', () => {
  it('does not sign anyone in with a token that outlived a reinstall', async () => {
    await renderApp({ signedIn: false });
    await saveToken('left behind');
    await act(restoreSession);

    expect(useSession.getState().status).toBe('signedOut');
    expect(keychain.items.size).toBe(0);
  });

  it('does not sign anyone out when it cannot be read', async () => {
    await renderApp({ changes });
    screen.unmount();
    keychain.unreadable = true;
    useSession.setState(useSession.getInitialState(), true);
    render(<App />);
    expect(await screen.findByText('Sam')).toBeOnTheScreen();

    // A new launch has no token in memory.
    const launch = {} as typeof import('@/sync/token');
    jest.isolateModules(() => {
      jest.doMock('expo-secure-store', () => ({ ...secureStore }));
      Object.assign(launch, require('@/sync/token'));
    });
    await expect(launch.readToken()).rejects.toMatchObject({ name: 'OfflineError' });
    keychain.unreadable = false;
    expect(await launch.readToken()).toBe('test-token');
  });
});

describe('syncing', () => {
  it('tries again on reconnecting and on coming to the front, and netinfo pings nobody', async () => {
    await renderApp({ changes });
    expect(await screen.findByRole('button', { name: 'Offline. Open sync' })).toBeOnTheScreen();
    await act(syncNow);

    calls = [];
    await act(async () => announceNetworkChange());
    await waitFor(() => expect(syncCalls()).toHaveLength(1));
    await act(async () => {
      for (const listener of appStateListeners) listener('active');
    });
    await waitFor(() => expect(syncCalls()).toHaveLength(2));
  });

  it.each([
    ['session_expired', 1],
    ['a code from a newer server', 1],
    ['account_deleted', 0],
    ['device_erased', 0],
  ])('after a 401 %s leaves %i records on the device', async (code, count) => {
    await renderApp({ changes });
    replies['https://binder.example/sync'] = { code, message: '' };
    await act(syncNow);

    expect(await replica.recordCount()).toBe(count);
  });

  it('ignores a late order to wipe that was meant for an earlier session', async () => {
    await renderApp({ changes });
    let answer;
    replies['https://binder.example/auth/signout'] = new Promise((resolve) => (answer = resolve));
    const late = api.signOut();
    await waitFor(() => expect(calls.map(({ url }) => url)).toContain('https://binder.example/auth/signout'));
    await saveToken('a later session');
    answer({ code: 'account_deleted', message: '' });

    await expect(late).rejects.toMatchObject({ code: 'account_deleted' });
    expect(await replica.recordCount()).toBe(1);
  });
});

test('"Download all my data" syncs, downloads to a file and opens the share sheet', async () => {
  const { phone } = jest.requireMock('expo-file-system');
  const { shared } = jest.requireMock('expo-sharing');
  const zip = Uint8Array.from([0x50, 0x4b, 5, 6]);
  const answer = jest.spyOn(phone, 'answer').mockResolvedValue({ status: 200, body: zip });
  const serverTime = new Date().toISOString();
  replies['https://binder.example/sync'] = { results: [], changes: [], cursor: '1', more: false, serverTime };
  await renderApp({ path: '/settings' });
  await press(/Download all my data/);

  await waitFor(() => expect(shared).toMatchObject([{ mimeType: 'application/zip', bytes: zip }]));
  expect(shared[0].name).toMatch(/^care-binder-.*\.zip$/);
  expect(answer).toHaveBeenCalledWith({
    url: 'https://binder.example/account/export',
    headers: { Authorization: 'Bearer test-token' },
  });
});
