import { definitionOf, type Kind } from '../records';
import { searchWords } from '../text';
import type { RecordQuery } from './binder';
import { marksOf } from './marks';
import { STATE } from './rows';
import { LIMIT, type SqlValue } from './sql';

/** A piece of SQL with the values of its question marks. What people type only ever goes into the values. */
export interface Fragment {
  text: string;
  values: SqlValue[];
}

export function fragment(text: string, ...values: SqlValue[]): Fragment {
  return { text, values };
}

export function joined(fragments: readonly Fragment[], separator: string): Fragment {
  return fragment(fragments.map(({ text }) => text).join(separator), ...fragments.flatMap(({ values }) => values));
}

function inProfile(profileId: string | null): Fragment[] {
  return profileId === null ? [] : [fragment('profile_id = ?', profileId)];
}

function holdsWords(search: string): Fragment[] {
  const words = [...new Set(searchWords(search))].sort((one, other) => other.length - one.length);
  const [longest, ...others] = words;
  if (longest === undefined) return [];
  // The longest word rules out most rows cheaply. The rest share one parameter, however many were pasted.
  const first = fragment('instr(search_text, ?)', longest);
  if (others.length === 0) return [first];
  const rest = 'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(search_text, value))';
  return [first, fragment(rest, JSON.stringify(others))];
}

function fieldsEqual(where: RecordQuery['where'] = {}): Fragment[] {
  return Object.entries<string | number | boolean | undefined>(where).flatMap(([name, value]) =>
    value === undefined
      ? []
      : // An absent flag is an unticked one.
        fragment(
          'iif(json_valid(body), ifnull(body ->> ?, iif(?, 0, NULL)), NULL) = ?',
          `$.data.${name}`,
          Number(value === false),
          typeof value === 'boolean' ? Number(value) : value,
        ),
  );
}

/** `FROM ... WHERE ...` for the readable records that a query matches. */
export function matching<K extends Kind>(profileId: string | null, kind: K, query: RecordQuery<K>): Fragment {
  const { facet, from, before, search = '', where } = query;
  const marks = marksOf(kind, where ?? {});
  const narrowest = marks.length > 0 ? 'records_marked' : facet === undefined ? 'records_in_order' : 'records_by_facet';
  return joined(
    [
      // The index is named because the planner has no statistics, and must choose alike in every SQLite release.
      fragment(`FROM records INDEXED BY ${narrowest} WHERE kind = ?`, kind),
      fragment(`state = ${STATE.readable}`),
      ...inProfile(profileId),
      ...(facet === undefined ? [] : [fragment("facet <> '' AND facet = ?", facet)]),
      ...(from === undefined ? [] : [fragment('sort_key >= ?', from)]),
      ...(before === undefined ? [] : [fragment('sort_key < ?', before)]),
      ...marks.map((mark) => fragment("marks <> '' AND instr(marks, ?)", mark)),
      ...holdsWords(search),
      ...fieldsEqual(where),
    ],
    ' AND ',
  );
}

/** Rows of `(kind, body)`, in the kind's order. */
export function page<K extends Kind>(profileId: string | null, kind: K, query: RecordQuery<K> = {}): Fragment {
  const { text, values } = matching(profileId, kind, query);
  const direction = !definitionOf(kind).newestFirst === !query.reversed ? 'ASC' : 'DESC';
  return fragment(
    `SELECT * FROM (SELECT kind, body ${text} ORDER BY sort_key ${direction}, id ${direction} ${LIMIT} OFFSET ?)`,
    ...values,
    query.limit ?? -1,
    query.offset ?? 0,
  );
}

/** `FROM ... WHERE ...` for the tallies of some kinds. */
export function talliesOf(profileId: string | null, kinds: readonly Kind[], state: number): Fragment {
  const ofKinds = fragment(`FROM tallies WHERE kind IN (${kinds.map(() => '?').join(', ')})`, ...kinds);
  return joined([ofKinds, fragment(`state = ${state} AND total > 0`), ...inProfile(profileId)], ' AND ');
}
