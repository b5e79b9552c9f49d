import * as z from 'zod/mini';

export const entitlementRequest = z.object({ active: z.boolean() });

export const entitlementReply = z.object({
  active: z.boolean(),
  expiresAt: z.nullable(z.string()),
  /** Who last set it: `local`, `operator`, `demo`, or `none`. */
  source: z.string(),
});

export type EntitlementRequest = z.input<typeof entitlementRequest>;
export type Entitlement = z.output<typeof entitlementReply>;
