import type { SyncRecord } from '@care-binder/core/api';
import { create, remove, replace, update, type BinderRecord, type Change } from '@care-binder/core/records';

import { lostVersionIn, TRACKED_FIELDS } from './ledger';
import type { Phone } from './phone';
import type { Move, World } from './world';

type Medication = BinderRecord<'medication'>;

const MOST_MEDICATIONS = 4;
const MOST_PROFILES = 3;

async function anyOf<K extends 'profile' | 'medication' | 'conflict'>(
  world: World,
  phone: Phone,
  kind: K,
): Promise<BinderRecord<K> | undefined> {
  return world.random.pick((await phone.store.binder.list(null, kind)).records);
}

async function rowOf(phone: Phone, id: string): Promise<SyncRecord | undefined> {
  return (await phone.rows()).find((row) => row.id === id);
}

/** Writes to one medication, and resolves to the version that was there. */
async function write(world: World, phone: Phone, id: string, changes: Change[]): Promise<SyncRecord | undefined> {
  const before = await rowOf(phone, id);
  await phone.store.binder.write(changes);
  const after = (await rowOf(phone, id))!;
  if (String(after.edit) !== String(before?.edit)) world.ledger.edited(before, after);
  for (const field of TRACKED_FIELDS)
    if (after.data[field] !== before?.data[field]) phone.valuesWritten.add(after.data[field]);
  world.log(`  ${id.slice(0, 8)} is now ${JSON.stringify([after.data, after.clock, after.updatedAt])}`);
  return before;
}

async function save(world: World, phone: Phone, seen: Medication): Promise<void> {
  const field = world.random.pick(TRACKED_FIELDS);
  const before = (await write(world, phone, seen.id, [update(seen, { [field]: world.newValue() })]))!;
  const { ledger } = world;
  const giveUp = (value: unknown): void => ledger.gaveUp(seen.id, { deleted: false, data: { [field]: value } });
  giveUp(seen.data[field]);
  // A person may type over what they themselves just wrote, or bring back what they just deleted.
  if (before.deleted && before.edit[0].startsWith(phone.launchId)) ledger.gaveUp(seen.id, before);
  const isOwn = !before.deleted && phone.valuesWritten.has(before.data[field]);
  if (isOwn) giveUp(before.data[field]);
  else if (before.deleted || before.data[field] !== seen.data[field]) ledger.forked(seen.id);
}

export const addProfile: Move = async (world, phone) => {
  if ((await phone.store.binder.list(null, 'profile')).records.length >= MOST_PROFILES) return;
  const id = world.random.id();
  await phone.store.binder.write([create('profile', id, id, { name: world.newValue(), dateOfBirth: '2019-03-02' })]);
  world.ledger.profiles.add(id);
};

export const renameProfile: Move = async (world, phone) => {
  const profile = await anyOf(world, phone, 'profile');
  if (profile) await phone.store.binder.write([update(profile, { name: world.newValue() })]);
};

export const deleteProfile: Move = async (world, phone) => {
  const profile = await anyOf(world, phone, 'profile');
  if (!profile) return;
  await phone.store.binder.write([remove(profile)]);
  world.ledger.deletedProfiles.add(profile.id);
};

export const addMedication: Move = async (world, phone) => {
  const profile = await anyOf(world, phone, 'profile');
  if (!profile) return addProfile(world, phone);
  if ((await phone.store.binder.list(null, 'medication')).records.length >= MOST_MEDICATIONS) return;
  const id = world.random.id();
  const data = { name: 'Keppra', frequency: 'Daily', dose: world.newValue() };
  await write(world, phone, id, [create('medication', id, profile.id, data)]);
};

export const edit: Move = async (world, phone) => {
  const medication = await anyOf(world, phone, 'medication');
  await (medication ? save(world, phone, medication) : addMedication(world, phone));
};

export const openForm: Move = async (world, phone) => {
  phone.openForm = await anyOf(world, phone, 'medication');
};

/** The form stays open, as a note that saves itself does. */
export const saveForm: Move = async (world, phone) => {
  const seen = phone.openForm;
  if (seen && (await rowOf(phone, seen.id))) await save(world, phone, seen);
  else await openForm(world, phone);
};

export const deleteMedication: Move = async (world, phone) => {
  const medication = await anyOf(world, phone, 'medication');
  if (!medication) return;
  world.ledger.gaveUp(medication.id, (await write(world, phone, medication.id, [remove(medication)]))!);
  phone.lastDeleted = medication;
};

export const undo: Move = async (world, phone) => {
  const medication = phone.lastDeleted;
  if (!medication || !(await rowOf(phone, medication.id))?.deleted) return;
  world.ledger.gaveUp(medication.id, (await write(world, phone, medication.id, [replace(medication)]))!);
};

export const settleConflict: Move = async (world, phone) => {
  const conflict = await anyOf(world, phone, 'conflict');
  if (!conflict) return;
  const { recordId: id, recordKind, lostData, lostDeleted } = conflict.data;
  world.ledger.gaveUp(id, lostVersionIn(conflict));
  const isRestored = recordKind === 'medication' && world.random.chance(0.5) && (await rowOf(phone, id));
  if (!isRestored) return phone.store.binder.write([remove(conflict)]);

  const lost = { id, kind: 'medication', profileId: conflict.profileId, data: lostData } as Medication;
  const before = await write(world, phone, id, [lostDeleted ? remove(lost) : replace(lost), remove(conflict)]);
  world.ledger.gaveUp(id, before!);
};
