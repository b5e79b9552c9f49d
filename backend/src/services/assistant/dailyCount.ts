import { randomUUID } from 'node:crypto';

import { LIMITS } from '@care-binder/core/records';

import type { Services } from '..';
import { Refusal } from '../../errors';
import { DAY, later } from '../../utils/time';
import { lockAccount } from '../sync/account';

const TAKE_PLACE = `
  INSERT INTO assistant_calls (id, user_id, at)
  SELECT $1, $2, $3 WHERE (SELECT count(*) FROM assistant_calls WHERE user_id = $2 AND at > $4) < $5
  RETURNING id`;

/** Takes one of the account's places in the last 24 hours before `work` starts, and gives it back if `work` fails. */
export async function withinDailyLimit<Result>(
  { db, now }: Services,
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const [id, at] = [randomUUID(), now()];
  const taken = await db.transaction(async (sql) => {
    await lockAccount(sql, userId);
    return sql.query(TAKE_PLACE, [id, userId, at, later(at, -DAY), LIMITS.assistantMessagesPerDay]);
  });
  if (taken.length === 0) throw new Refusal('assistant_limit');
  try {
    return await work();
  } catch (error) {
    await db.prisma.assistantCall.deleteMany({ where: { id } });
    throw error;
  }
}
