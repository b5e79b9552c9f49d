import { utcInstant, type Instant } from '../dates';
import type { BinderRecord } from '../records';
import type { Binder, RecordList, RecordQuery } from '../store';
import { fold } from '../text';
import { newestFirst, type Visit, type VisitData } from './status';

export type Provider = Pick<VisitData, 'provider' | 'contactId'>;
type Contact = BinderRecord<'contact'>;

const PAGE_SIZE = 20;

/** "Dr. Patel" and "dr patel" are one name. */
function nameKey(name: string): string {
  return fold(name.replace(/[.,]/g, ' '));
}

/** The link outlives a contact's change of name; the name joins visits typed before the contact was added. */
function isSameProvider(one: Provider, other: Provider): boolean {
  return (!!one.contactId && one.contactId === other.contactId) || nameKey(one.provider) === nameKey(other.provider);
}

export function providerOf({ id, data }: Contact): Provider {
  return { provider: data.name, contactId: id };
}

export function contactOf(provider: Provider, contacts: readonly Contact[]): Contact | undefined {
  return (
    contacts.find(({ id }) => id === provider.contactId) ??
    contacts.find((contact) => isSameProvider(provider, providerOf(contact)))
  );
}

/** Each provider once, with how many of these visits were theirs, most visited first. */
export function providersOf(visits: readonly Visit[]): (Provider & { count: number })[] {
  const byKey = new Map<string | undefined, Provider & { count: number }>();
  for (const { data } of visits) {
    const { provider, contactId } = data;
    const key = nameKey(provider);
    const entry = byKey.get(contactId) ?? byKey.get(key) ?? { provider, count: 0 };
    entry.count += 1;
    entry.contactId ??= contactId;
    byKey.set(key, entry);
    if (contactId) byKey.set(contactId, entry);
  }
  return [...new Set(byKey.values())].sort((one, other) => other.count - one.count);
}

export interface VisitQuery extends Pick<RecordQuery<'visit'>, 'facet' | 'from' | 'before' | 'search' | 'limit'> {
  provider?: Provider;
}

/** Newest first. The database narrows the search for a provider, and `isSameProvider` has the last word. */
export async function listVisits(
  binder: Binder,
  profileId: string,
  { provider, ...query }: VisitQuery,
  isWanted: (visit: Visit) => boolean = () => true,
): Promise<RecordList<'visit'>> {
  async function read(narrowed: RecordQuery<'visit'>): Promise<RecordList<'visit'>> {
    const { limit = Infinity } = query;
    const found: Visit[] = [];
    for (let offset = 0, size = query.limit; ; offset += size, size = Math.max(PAGE_SIZE, size * 2)) {
      const page = await binder.list(profileId, 'visit', { ...query, ...narrowed, limit: size, offset });
      found.push(...page.records.filter((one) => isWanted(one) && (!provider || isSameProvider(provider, one.data))));
      if (!size || page.records.length < size || found.length >= limit) return { ...page, records: found };
    }
  }

  const [named, linked] = await Promise.all([
    read(provider ? { search: `${query.search ?? ''} ${nameKey(provider.provider)}` } : {}),
    provider?.contactId ? read({ where: { contactId: provider.contactId } }) : undefined,
  ]);
  const distinct = new Map([...named.records, ...(linked?.records ?? [])].map((visit) => [visit.id, visit]));
  return { ...named, records: [...distinct.values()].sort(newestFirst).slice(0, query.limit) };
}

/** The last visit with a provider that was not cancelled, before a moment if one is given. */
export async function lastVisitWith(
  binder: Binder,
  profileId: string,
  provider: Provider,
  before?: Instant,
): Promise<Visit | null> {
  const query = { provider, before: before && utcInstant(before), limit: 1 };
  const { records } = await listVisits(binder, profileId, query, ({ data }) => data.status !== 'cancelled');
  return records[0] ?? null;
}

/** "Last time", seen from a visit. One that is booked in between has not taken place. */
export function previousVisitOf(binder: Binder, { profileId, data }: Visit, now: Instant): Promise<Visit | null> {
  return lastVisitWith(binder, profileId, data, Date.parse(data.startsAt) < Date.parse(now) ? data.startsAt : now);
}
