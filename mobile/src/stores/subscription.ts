import type { Entitlement } from '@care-binder/core/api';
import { create } from 'zustand';

import { localBilling as billing, NO_ENTITLEMENT } from '@/billing/localBilling';
import { syncNow } from '@/sync/engine';

export const useSubscription = create<Entitlement>(() => NO_ENTITLEMENT);

let lastInLine: Promise<unknown> = Promise.resolve();

/** One at a time, so that a slow refresh cannot undo the purchase that followed it. */
function apply(ask: () => Promise<Entitlement>): Promise<boolean> {
  const applied = lastInLine.then(ask).then((entitlement) => {
    const { expiresAt } = entitlement;
    const active = entitlement.active && (expiresAt === null || Date.parse(expiresAt) > Date.now());
    useSubscription.setState({ ...entitlement, active });
    return active;
  });
  lastInLine = applied.catch(() => undefined);
  return applied;
}

/** A profile that was refused for want of a subscription can go as soon as there is one. */
async function applyAndSend(ask: () => Promise<Entitlement>): Promise<boolean> {
  const wasActive = useSubscription.getState().active;
  const active = await apply(ask);
  if (active && !wasActive) void syncNow();
  return active;
}

export const loadSubscription = (): Promise<boolean> => apply(billing.getEntitlement);
export const forgetSubscription = (): Promise<boolean> => apply(billing.forget);
export const purchaseSubscription = (): Promise<boolean> => applyAndSend(billing.purchase);
export const restoreSubscription = (): Promise<boolean> => applyAndSend(billing.restore);
export const cancelSubscription = (): Promise<boolean> => apply(billing.cancel);

let refreshing: Promise<unknown> | undefined;

/** In the background, where no answer just leaves the last one standing. */
export async function refreshSubscription(): Promise<void> {
  refreshing ??= restoreSubscription().catch(() => undefined);
  await refreshing;
  refreshing = undefined;
}
