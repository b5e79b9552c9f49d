import { LIMITS } from '@care-binder/core/records';

import type { Services } from '.';
import { Refusal } from '../errors';
import type { Account } from './sync/account';

/**
 * What each account's files took at one of its marks. A file comes or goes only in a commit, and each commit on any
 * instance makes a new mark, so a total is right for as long as its mark is the account's.
 */
export type FileTotals = Map<string, { mark: string; bytes: number }>;

async function fileBytesOf({ db, fileTotals }: Services, { userId, mark }: Account): Promise<number> {
  const known = fileTotals.get(userId);
  if (known?.mark === mark) return known.bytes;
  const { _sum } = await db.prisma.file.aggregate({ where: { userId }, _sum: { sizeBytes: true } });
  const bytes = _sum.sizeBytes ?? 0;
  fileTotals.set(userId, { mark, bytes });
  return bytes;
}

/** Resolves to what the account's files would take with one more, or refuses. */
export async function requireQuota(services: Services, account: Account, sizeBytes: number): Promise<number> {
  const bytes = (await fileBytesOf(services, account)) + sizeBytes;
  if (bytes > LIMITS.accountFileBytes) throw new Refusal('file_limit');
  return bytes;
}
