import type { KindDefinition } from './defineKind';
import type { Field } from './fields';
import { allergy } from './kinds/allergy';
import { assistantMessage } from './kinds/assistantMessage';
import { carePlan } from './kinds/carePlan';
import { conflict } from './kinds/conflict';
import { contact } from './kinds/contact';
import { diagnosis } from './kinds/diagnosis';
import { document } from './kinds/document';
import { equipment } from './kinds/equipment';
import { escalationStep } from './kinds/escalationStep';
import { immunization } from './kinds/immunization';
import { insurance } from './kinds/insurance';
import { journalEntry } from './kinds/journalEntry';
import { medication } from './kinds/medication';
import { profile } from './kinds/profile';
import { question } from './kinds/question';
import { visit } from './kinds/visit';

const definitions = {
  profile,
  diagnosis,
  medication,
  allergy,
  carePlan,
  equipment,
  immunization,
  contact,
  escalationStep,
  visit,
  question,
  insurance,
  document,
  journalEntry,
  assistantMessage,
  conflict,
};

export type Kind = keyof typeof definitions;
export type RecordData<K extends Kind> = Parameters<(typeof definitions)[K]['title']>[0];
export type FieldName<K extends Kind> = keyof RecordData<K> & string;

export const KINDS = Object.keys(definitions) as Kind[];

/** Sync stores kinds that this release does not know; everything else asks here first. */
export function isKnownKind(kind: string): kind is Kind {
  return Object.hasOwn(definitions, kind);
}

export function definitionOf<K extends Kind>(kind: K): KindDefinition<RecordData<K>> {
  return definitions[kind] as unknown as KindDefinition<RecordData<K>>;
}

/** What the emergency summary is made from. A new device receives these first. */
export const EMERGENCY_KINDS = [
  'profile',
  'allergy',
  'diagnosis',
  'equipment',
  'medication',
  'escalationStep',
  'contact',
  'insurance',
  'conflict',
] as const satisfies readonly Kind[];

/** The names of each kind's fields that pass a test. */
export function fieldNamesByKind(passes: (field: Field, name: string) => boolean): Map<Kind, string[]> {
  const namesIn = (kind: Kind): string[] =>
    Object.entries<Field>(definitionOf(kind).fields).flatMap(([name, field]) => (passes(field, name) ? name : []));
  return new Map(KINDS.map((kind) => [kind, namesIn(kind)]));
}
