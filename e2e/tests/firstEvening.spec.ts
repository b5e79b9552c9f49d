import { inventFamily } from '@care-binder/core/demo';
import { choiceLabel, fieldLabel } from '@care-binder/core/format';
import { definitionOf, type Choice, type Field, type Kind } from '@care-binder/core/records';

import { BinderPage } from '../pages/BinderPage';
import type { Entries } from '../pages/FormPage';
import { expect, test } from '../support';

type Data = Record<string, unknown>;

const family = inventFamily({ size: 'usual' });

function dataOf(kind: Kind): Data[] {
  const all = family.records.filter((record) => record.kind === kind).map(({ data }) => data as Data);
  // Earlier doses come from "Change dose", not from the form.
  const today = new Date().toISOString().slice(0, 10);
  const entered = all.filter(({ stoppedAt, endDate = today }) => !stoppedAt && (endDate as string) >= today);
  return entered.map(({ replacesId, order, cardDocumentId, cardBackDocumentId, ...typed }) => typed);
}

function entriesOf(kind: Kind, data: Data): Entries {
  const fields = Object.entries<Field>(definitionOf(kind).fields).filter(([name]) => data[name] !== undefined);
  return Object.fromEntries(
    fields.map(([name, { type }]) => {
      const value = data[name];
      return [
        fieldLabel(kind, name),
        type === 'choice' ? { choose: choiceLabel(value as Choice) } : type === 'flag' ? !!value : String(value),
      ];
    }),
  );
}

test('the usual family’s binder goes in through the forms alone, offline, and reaches the server whole', async ({
  account,
  device,
  page,
}) => {
  test.slow();
  const binder = new BinderPage(page);
  const enter = (kind: Kind) => binder.form.saveAll(dataOf(kind).map((data) => entriesOf(kind, data)));
  await device.signIn(account);
  await device.goOffline();
  await binder.tap('Add profile');
  await binder.form.save({ Name: 'Maya', 'Date of birth': '2 March 2019' });

  const setupSteps = {
    Allergies: 'allergy',
    Medications: 'medication',
    Diagnoses: 'diagnosis',
    'Emergency contacts': 'contact',
    'Escalation steps': 'escalationStep',
    Insurance: 'insurance',
  } as const;
  for (const [step, kind] of Object.entries(setupSteps)) {
    await binder.openRows(step);
    await enter(kind);
  }
  await binder.tap('Go to the binder');
  const sections = {
    'Add care plan': 'carePlan',
    'Add equipment': 'equipment',
    'Add immunization': 'immunization',
  } as const;
  for (const [button, kind] of Object.entries(sections)) {
    await binder.tap(button);
    await enter(kind);
  }
  await expect(binder.row('Medications')).toContainText('12 current');

  await device.goOnline();
  await device.sync();
  for (const kind of [...Object.values(setupSteps), ...Object.values(sections)]) {
    const stored = (await account.records(kind)).map(({ data }) => data);
    expect(stored).toHaveLength(dataOf(kind).length);
    expect(stored).toEqual(expect.arrayContaining(dataOf(kind).map((data) => expect.objectContaining(data))));
  }
});

test('what the family typed before is one tap away, and doses never are', async ({ account, device, page }) => {
  await account.addProfile();
  const binder = new BinderPage(page);
  await device.signIn(account);
  await binder.openRows('Sam');
  await binder.tap('Add medication');
  await binder.form.saveAndAddAnother({ Name: 'Baclofen', Dose: '5 mg', Frequency: 'Twice a day' });

  await binder.tap('Use Twice a day', 'Use G-tube');
  await expect(binder.form.box('Frequency')).toHaveValue('Twice a day');
  await expect(binder.form.box('Route')).toHaveValue('G-tube');
  await expect(binder.form.button('Use 5 mg')).toBeHidden();
});
