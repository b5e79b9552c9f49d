import { EMERGENCY_KINDS, LIMITS } from '@care-binder/core/records';

import type { Services } from '..';
import { missingAccount } from '../sessions';
import type { Cursor } from './cursor';
import type { Pushed } from './push';

/** What may travel ahead of its page. A real binder's share is a few hundred kilobytes. */
const MOST_BYTES_AHEAD = 32 * 1024 * 1024;

export interface Page {
  /** Records as JSON, joined by commas. They are never parsed on their way out. */
  bodies: string;
  cursor: Cursor;
  more: boolean;
}

export interface PullRequest {
  userId: string;
  position: number;
  pushed: Pushed;
  /** The ids of the request's changes and of their profiles. */
  named: string[];
  isFirst: boolean;
}

const unseenAfter = (seq: string): string => `user_id = $1 AND seq > 0 AND seq > ${seq} AND (seq <= $3 OR seq > $4)`;

// One statement, so that the records and the mark come from one moment. When the page is not the last, `ahead` adds
// the profiles and conflicts of what the reply carries, and for a new device all that Emergency shows.
const PULL = `
  WITH page AS (
    SELECT id, profile_id, seq, body FROM (
      SELECT id, profile_id, seq, body, sum(octet_length(body) + 1) OVER (ORDER BY seq ROWS UNBOUNDED PRECEDING) AS bytes
      FROM records WHERE ${unseenAfter('$2')} ORDER BY seq LIMIT ${LIMITS.syncChanges}
    ) sized WHERE bytes <= ${LIMITS.syncBytes} OR bytes = octet_length(body) + 1
  ), summary AS MATERIALIZED (
    SELECT max(seq) AS last, string_agg(body, ',') AS bodies FROM page
  ), ahead AS (
    SELECT body, sum(octet_length(body)) OVER (ORDER BY kind <> 'profile', seq) AS bytes
    FROM records
    WHERE user_id = $1 AND kind <> 'journalEntry' AND kind = ANY (string_to_array($6, ','))
      AND seq > (SELECT last FROM summary) AND (seq <= $3 OR seq > $4)
      AND ($7 OR coalesce(about_id, id) IN (
        SELECT id FROM page UNION SELECT profile_id FROM page UNION SELECT unnest(string_to_array($5, ',')::uuid[])
      ))
  )
  SELECT counter::float8, mark, last::float8,
    (SELECT true FROM records WHERE ${unseenAfter('last')} ORDER BY seq LIMIT 1) AS more,
    concat_ws(',', bodies, (SELECT string_agg(body, ',') FROM ahead WHERE bytes <= ${MOST_BYTES_AHEAD})) AS bodies
  FROM users, summary WHERE id = $1`;

interface Row {
  counter: number;
  mark: string;
  last: number | null;
  more: true | null;
  bodies: string;
}

export async function pull(
  services: Services,
  { userId, position, pushed, named, isFirst }: PullRequest,
): Promise<Page> {
  const settledFrom = pushed.counter - pushed.settled;
  // The usual case: the device is up to date but for what it has just sent.
  if (position === settledFrom)
    return { bodies: '', cursor: { position: pushed.counter, mark: pushed.mark }, more: false };

  const kindsAhead = isFirst ? EMERGENCY_KINDS : ['profile', 'conflict'];
  const [row] = await services.db.query<Row>(PULL, [
    userId,
    position,
    settledFrom,
    pushed.counter,
    named.join(),
    kindsAhead.join(),
    isFirst,
  ]);
  if (!row) throw await missingAccount(services, userId);
  const { bodies, counter, mark, last, more } = row;
  return { bodies, cursor: { position: more ? last! : counter, mark }, more: Boolean(more) };
}
