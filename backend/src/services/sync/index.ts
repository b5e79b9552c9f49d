import type { SyncResult } from '@care-binder/core/api';

import type { Services } from '..';
import { Refusal } from '../../errors';
import { readAccount, untilCommitted } from './account';
import { readCursor, writeCursor } from './cursor';
import { judge } from './judge';
import { pull } from './pull';
import { push, type Pushed } from './push';
import { readRequest } from './request';

/** Answers one `POST /sync`, whose body it checks itself, with a `SyncReply` as JSON text. */
export async function sync(services: Services, userId: string, body: unknown): Promise<string> {
  const request = readRequest(body);
  const { position, mark } = readCursor(request.cursor);
  const named = [...new Set(request.changes.flatMap(({ record }) => (record ? [record.id, record.profileId] : [])))];

  async function settle(): Promise<{ results: SyncResult[]; pushed: Pushed }> {
    const account = await readAccount(services, userId, named, mark);
    if (!account.knowsMark || position > account.counter) throw new Refusal('cursor_unknown');
    const judgement = judge(account, request.changes, services.now());
    return { results: judgement.results, pushed: await push(services, account, judgement) };
  }

  // A call that only pulls never waits behind a slow write.
  const { results, pushed } = await (named.length > 0 ? untilCommitted(services, userId, settle) : settle());
  const { bodies, cursor, more } = await pull(services, { userId, position, pushed, named, isFirst: position === 0 });

  const rest = JSON.stringify({ results, cursor: writeCursor(cursor), more, serverTime: services.now() });
  return `{"changes":[${bodies}],${rest.slice(1)}`;
}
