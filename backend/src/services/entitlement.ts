import { email as emailSchema, type Entitlement } from '@care-binder/core/api';

import type { Services } from '.';
import { OperatorError } from '../errors';
import type { User } from '../generated/client';
import { requireUser } from './accounts';

export type Subscription = Pick<User, 'subscribed' | 'subscribedUntil'>;

export function isActive({ subscribed, subscribedUntil }: Subscription, now: Date): boolean {
  return subscribed && (!subscribedUntil || subscribedUntil > now);
}

export async function entitlementOf(services: Services, userId: string): Promise<Entitlement> {
  const user = await requireUser(services, userId);
  return {
    active: isActive(user, services.now()),
    expiresAt: user.subscribedUntil?.toISOString() ?? null,
    source: user.subscriptionSource,
  };
}

export async function setSubscription(
  services: Services,
  userId: string,
  { active, source, until = null }: { active: boolean; source: string; until?: Date | null },
): Promise<Entitlement> {
  await services.db.prisma.user.updateMany({
    where: { id: userId },
    data: { subscribed: active, subscribedUntil: until, subscriptionSource: source },
  });
  return entitlementOf(services, userId);
}

export async function setSubscriptionByEmail(
  services: Services,
  { email, active, until }: { email: string; active: boolean; until?: string },
): Promise<Entitlement> {
  const user = await services.db.prisma.user.findUnique({ where: { email: emailSchema.safeParse(email).data ?? '' } });
  if (!user) throw new OperatorError(`No account has the email ${email}.`);
  return setSubscription(services, user.id, { active, source: 'operator', until: until ? new Date(until) : null });
}
