import type { Entitlement } from '@care-binder/core/api';

/** Where a subscription comes from. A store's billing library would stand behind this. */
export interface Billing {
  /** What the device last knew. It needs no network. */
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  /** Fetches the account's entitlement, as on a new phone. */
  restore(): Promise<Entitlement>;
}
