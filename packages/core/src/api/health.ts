import * as z from 'zod/mini';

export const BILLING_MODES = ['local', 'operator'] as const;

export const healthReply = z.object({
  version: z.string(),
  /** Names the server's data, so it survives a new address and a restore. */
  serverId: z.string(),
  billing: z.enum(BILLING_MODES),
  /** Whether reset codes really leave the server. */
  mail: z.boolean(),
});

export type Health = z.output<typeof healthReply>;
