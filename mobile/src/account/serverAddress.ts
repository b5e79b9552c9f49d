import { createApi, OfflineError } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';

import { expireSession, useSession } from '@/stores/session';
import { changeSettings } from '@/stores/settings';
import { catchUp } from '@/sync/schedule';
import { forgetToken } from '@/sync/token';

/** From a bare name, or from any address copied out of a browser. */
function withScheme(typed: string): string {
  const text = typed.trim().toLowerCase();
  return /^[a-z][a-z\d+.-]*:\/\//.test(text) ? text : `https://${text}`;
}

export function serverAddressProblem(typed: string): string | undefined {
  const address = withScheme(typed);
  // An email typed here would parse, as a user name and a host that is not ours.
  if (/[\s@]/.test(address) || !URL.canParse(address)) return t('account.server.invalid');
  // Release builds refuse plain http, which would send the password and the binder in the clear.
  const isAllowed = address.startsWith('https:') || (__DEV__ && address.startsWith('http:'));
  return isAllowed ? undefined : t('account.server.needsHttps');
}

/** Saves the address only once a Care Binder server has answered there. */
export async function connectToServer(typed: string): Promise<void> {
  const serverUrl = new URL(withScheme(typed)).origin;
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
