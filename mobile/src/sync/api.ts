import { createApi, isRefusal, refusalMessage, RefusedError, type Api } from '@care-binder/core/api';

import { NETWORK_GZIPS } from '@/platform/network';
import { useSettings } from '@/stores/settings';

import { readToken } from './token';

const SESSION_ENDINGS = ['session_expired', 'account_deleted', 'device_erased'] as const;

export type SessionEnding = (typeof SESSION_ENDINGS)[number];

let sessionEnded: ((ending: SessionEnding) => Promise<void>) | undefined;

export function onSessionEnded(handler: (ending: SessionEnding) => Promise<void>): void {
  sessionEnded = handler;
}

/** For calls that need no session, or that are made before a session becomes this device's. */
export function apiWith(token: string | null): Api {
  return createApi({ baseUrl: useSettings.getState().serverUrl, token: () => token, gzipsItself: NETWORK_GZIPS });
}

async function inSession<Reply>(call: (client: Api) => Promise<Reply>): Promise<Reply> {
  const token = await readToken();
  try {
    // Without a token the address may be another server's, which must not be sent any record.
    if (!token) throw new RefusedError(401, { code: 'session_expired', message: refusalMessage('session_expired') });
    return await call(apiWith(token));
  } catch (error) {
    // A late answer about an earlier session must not end this one, let alone wipe its binder.
    if (isRefusal(error, ...SESSION_ENDINGS) && token === (await readToken())) {
      await sessionEnded?.(error.code as SessionEnding);
    }
    throw error;
  }
}

/** The app's client: it follows the saved address and token, and acts on the end of the session. */
export const api: Omit<Api, 'signUp' | 'signIn'> = {
  health: () => apiWith(null).health(),
  requestReset: (body) => apiWith(null).requestReset(body),
  // The token, even an expired one, tells the server which device not to erase.
  confirmReset: async (body) => apiWith(await readToken()).confirmReset(body),
  changePassword: (body) => inSession((client) => client.changePassword(body)),
  signOut: () => inSession((client) => client.signOut()),
  deleteAccount: (body) => inSession((client) => client.deleteAccount(body)),
  sync: (body) => inSession((client) => client.sync(body)),
  getEntitlement: () => inSession((client) => client.getEntitlement()),
  setEntitlement: (body) => inSession((client) => client.setEntitlement(body)),
  askAssistant: (body) => inSession((client) => client.askAssistant(body)),
  uploadEndpoint: () => inSession((client) => client.uploadEndpoint()),
  fileEndpoint: (documentId) => inSession((client) => client.fileEndpoint(documentId)),
  exportEndpoint: () => inSession((client) => client.exportEndpoint()),
};
