import { createApi, OfflineError } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';

import { expireSession, useSession } from '@/stores/session';
import { changeSettings } from '@/stores/settings';
import { catchUp } from '@/sync/schedule';
import { forgetToken } from '@/sync/token';

/** The server's origin, from a bare name or from any address copied out of a browser. */
export function parseServerAddress(typed: string): { url: string } | { problem: string } {
  const text = typed.trim();
  const address = /^[a-z][a-z\d+.-]*:\/\//i.test(text) ? text : `https://${text}`;
  if (/\s/.test(text) || !URL.canParse(address)) return { problem: t('account.server.invalid') };
  const { protocol, origin, username } = new URL(address.toLowerCase());
  if (username) return { problem: t('account.server.invalid') };
  // Release builds refuse plain http, which would send the password and the binder in the clear.
  if (protocol === 'https:' || (protocol === 'http:' && __DEV__)) return { url: origin };
  return { problem: t('account.server.needsHttps') };
}

/** Saves the address only once a Care Binder server has answered there. */
export async function connectToServer(serverUrl: string): Promise<void> {
  const { serverId } = await createApi({ baseUrl: serverUrl })
    .health()
    .catch((error: unknown) => {
      throw error instanceof OfflineError ? new Error(t('account.server.noAnswer', { serverUrl })) : error;
    });
  const { owner } = useSession.getState();
  // A server that only moved keeps the session. Any other must never see its token.
  const isAnotherServer = owner !== null && owner.serverId !== serverId;
  if (isAnotherServer) await forgetToken();
  await changeSettings({ serverUrl });
  if (isAnotherServer) await expireSession();
  else if (owner) void catchUp();
}
