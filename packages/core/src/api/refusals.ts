import * as z from 'zod/mini';

import { t, type Catalogue } from '../i18n';

export type RefusalCode = keyof Catalogue['api']['refusals'];

/** A newer server may answer with a code that this release does not know. */
export type AnyRefusalCode = RefusalCode | (string & {});

export const refusalReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.optional(z.record(z.string(), z.string())),
});

export type RefusalReply = z.output<typeof refusalReply>;

/** The cause in plain words, for a refused call or a refused record. */
export function refusalMessage(code: AnyRefusalCode): string {
  return t([`api.refusals.${code as RefusalCode}`, 'api.refusals.invalid']);
}
