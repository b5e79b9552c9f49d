import type { ConfirmResetRequest, SessionReply, SignInRequest, SignUpRequest } from '@care-binder/core/api';
import type { BinderOwner } from '@care-binder/core/store';

import { replica } from '@/db';
import { beginSession, wipeDevice } from '@/stores/session';
import { api, apiWith } from '@/sync/api';
import { catchUp } from '@/sync/schedule';

/** A session that the server has opened and this device has not yet taken up. */
export interface Arrival {
  owner: BinderOwner;
  token: string;
  isNewAccount: boolean;
}

async function arrive(open: () => Promise<SessionReply>, isNewAccount: boolean): Promise<Arrival> {
  const { serverId } = await api.health();
  const { token, user } = await open();
  return { owner: { serverId, userId: user.id, email: user.email }, token, isNewAccount };
}

export function signIn(credentials: SignInRequest): Promise<Arrival> {
  return arrive(() => apiWith(null).signIn(credentials), false);
}

export function signUp(request: SignUpRequest): Promise<Arrival> {
  return arrive(() => apiWith(null).signUp(request), true);
}

export async function resetPassword(request: ConfirmResetRequest): Promise<Arrival> {
  await api.confirmReset(request);
  return signIn({ email: request.email, password: request.password });
}

/** A binder belongs to one server's data and one user id, never to an address or an email. */
export async function holdsAnotherBinder({ owner }: Arrival): Promise<boolean> {
  const holder = await replica.owner();
  return holder !== null && (holder.serverId !== owner.serverId || holder.userId !== owner.userId);
}

async function enter({ owner, token }: Arrival, takeBinder: () => Promise<void>): Promise<void> {
  await beginSession(owner, token, takeBinder);
  void catchUp();
}

export function enterWithOwnBinder(arrival: Arrival): Promise<void> {
  return enter(arrival, () => replica.claim(arrival.owner, { isNewAccount: arrival.isNewAccount }));
}

export function enterMovingBinder(arrival: Arrival): Promise<void> {
  return enter(arrival, () => replica.moveTo(arrival.owner));
}

export async function enterRemovingBinder(arrival: Arrival): Promise<void> {
  await wipeDevice();
  await enterWithOwnBinder(arrival);
}
