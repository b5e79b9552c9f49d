import { KINDS, type AnyRecord, type BinderRecord, type Kind } from '../records';
import { searchWords } from '../text';
import type { Binder, RecordList, RecordQuery, SearchGroup, Snapshot } from './binder';
import type { Database } from './database';
import { readRecord, STATE, type BodyRow } from './rows';
import { fragment, joined, matching, page, talliesOf, type Fragment } from './selection';

/** How many of each profile's records suggestions are drawn from. */
const RECENT_RECORDS = 200;

/** A record's body, or the number of a kind's unreadable records. */
interface ListRow {
  kind: Kind;
  body: string | number;
}

export function createQueries(database: Database): Omit<Binder, 'write'> {
  function select<Row>(...parts: (Fragment | string)[]): Promise<Row[]> {
    const { text, values } = joined(
      parts.map((part) => (typeof part === 'string' ? fragment(part) : part)),
      ' ',
    );
    return database.read(({ sql }) => sql.all<Row>(text, values));
  }

  async function lists<K extends Kind>(
    profileId: string | null,
    kinds: readonly K[],
    query?: RecordQuery<K>,
  ): Promise<Record<K, RecordList<K>>> {
    const byKind = new Map<Kind, RecordList<Kind>>(kinds.map((kind) => [kind, { records: [], unreadable: 0 }]));
    const rows = await select<ListRow>(
      ...[...new Set(kinds)].flatMap((kind) => [page(profileId, kind, query), 'UNION ALL']),
      'SELECT kind, total AS body',
      talliesOf(profileId, kinds, STATE.unreadable),
    );
    for (const { kind, body } of rows) {
      const list = byKind.get(kind)!;
      const record = typeof body === 'string' && readRecord(kind, body);
      if (record) list.records.push(record);
      else list.unreadable += typeof body === 'number' ? body : 1;
    }
    return Object.fromEntries(byKind) as Record<K, RecordList<K>>;
  }

  async function totals(...parts: (Fragment | string)[]): Promise<Record<string, number>> {
    const rows = await select<{ name: string; total: number }>(...parts, 'GROUP BY name');
    return Object.fromEntries(rows.filter(({ name }) => name).map(({ name, total }) => [name, total]));
  }

  return {
    async get<K extends Kind>(kind: K, id: string): Promise<BinderRecord<K> | null> {
      const [row] = await select<BodyRow>(fragment('SELECT body FROM records WHERE id = ?', id));
      return row ? readRecord(kind, row.body) : null;
    },

    list: async (profileId, kind, query) => (await lists(profileId, [kind], query))[kind],

    snapshot: <K extends Kind>(profileId: string | null, kinds: readonly K[]) =>
      lists(profileId, kinds) as Promise<Snapshot<K>>,

    async counts<K extends Kind>(profileId: string, kinds: readonly K[]): Promise<Record<K, number>> {
      const found = await totals(
        'SELECT kind AS name, sum(total) AS total',
        talliesOf(profileId, kinds, STATE.readable),
      );
      return Object.fromEntries(kinds.map((kind) => [kind, found[kind] ?? 0])) as Record<K, number>;
    },

    facetCounts(profileId, kind, query = {}) {
      const { facet, from, before, search, where } = query;
      return (facet ?? from ?? before ?? where ?? (search || undefined)) === undefined
        ? totals('SELECT facet AS name, sum(total) AS total', talliesOf(profileId, [kind], STATE.readable))
        : totals('SELECT facet AS name, count(*) AS total', matching(profileId, kind, query));
    },

    async search(profileId, text, limitPerKind): Promise<SearchGroup[]> {
      if (searchWords(text).length === 0) return [];
      const found = await lists(profileId, KINDS, { search: text, limit: limitPerKind + 1 });
      return KINDS.filter((kind) => found[kind].records.length > 0).map((kind) => ({
        kind,
        records: found[kind].records.slice(0, limitPerKind) as AnyRecord[],
        more: found[kind].records.length > limitPerKind,
      }));
    },

    async recent<K extends Kind>(kind: K): Promise<BinderRecord<K>[]> {
      const profiles = await select<{ id: string }>(
        'SELECT DISTINCT profile_id AS id',
        talliesOf(null, [kind], STATE.readable),
      );
      const recent = await Promise.all(profiles.map(({ id }) => lists(id, [kind], { limit: RECENT_RECORDS })));
      return recent.flatMap((found) => found[kind].records);
    },
  };
}
