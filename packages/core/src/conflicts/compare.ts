import { describeFields, type CountryCode, type DescribedField } from '../format';
import { definitionOf, type BinderRecord, type Field } from '../records';
import { differingFields } from './settle';

/** Whole words, so that "7.5" against "5" never marks just "7.". The three parts join up to the whole text. */
export interface MarkedText {
  before: string;
  changed: string;
  after: string;
}

export interface Difference {
  name: string;
  label: string;
  current?: MarkedText;
  lost?: MarkedText;
}

export interface Comparison {
  differing: Difference[];
  shared: DescribedField[];
  /** They also differ in something that people never see, such as a link to a visit. */
  differsUnseen: boolean;
}

/** Marks `text` from the first word that differs from `other` to the last. */
export function markAgainst(text: string, other = ''): MarkedText {
  const words = text.split(/(\s+)/);
  const others = other.split(/(\s+)/);
  const shortest = Math.min(words.length, others.length);
  let start = 0;
  while (start < shortest && words[start] === others[start]) start += 1;
  let tail = 0;
  while (start + tail < shortest && words.at(-1 - tail) === others.at(-1 - tail)) tail += 1;
  const end = words.length - tail;
  return {
    before: words.slice(0, start).join(''),
    changed: words.slice(start, end).join(''),
    after: words.slice(end).join(''),
  };
}

/** A null version is a delete. */
export function compareVersions(
  current: BinderRecord | null,
  lost: BinderRecord | null,
  homeCountry: CountryCode,
): Comparison {
  const comparison: Comparison = { differing: [], shared: [], differsUnseen: false };
  const kind = (current ?? lost)?.kind;
  if (!kind) return comparison;
  const fields: Record<string, Field> = definitionOf(kind).fields;
  const describe = (version: BinderRecord | null): DescribedField[] =>
    version ? describeFields(kind, version.data, homeCountry) : [];
  const [inCurrent, inLost] = [describe(current), describe(lost)];

  for (const name of Object.keys(fields)) {
    const [one, other] = [inCurrent, inLost].map((described) => described.find((field) => field.name === name));
    const field = one ?? other;
    if (!field) continue;
    if (one?.value === other?.value) comparison.shared.push(field);
    else {
      comparison.differing.push({
        name,
        label: field.label,
        current: one && markAgainst(one.value, other?.value),
        lost: other && markAgainst(other.value, one?.value),
      });
    }
  }
  if (current && lost) {
    const isUnseen = (name: string): boolean => (fields[name]?.type ?? 'internal') === 'internal';
    comparison.differsUnseen = differingFields(current.data, lost.data).some(isUnseen);
  }
  return comparison;
}
