import { calendarDateOf } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import { CARD_FIELDS, CARD_SIDES, nextRank } from '@care-binder/core/insurance';
import type { BinderRecord, Change, RecordData } from '@care-binder/core/records';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SectionLabel } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { createDocument, draftOf } from '@/files/drafts';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useSuggestedValue } from '@/forms/useSuggestedValue';
import { useRecords } from '@/hooks/useBinder';
import { useToday } from '@/stores/clock';

import { CardField } from './CardField';

const Field = fieldsOf('insurance');

/** Files each new side of the card under Insurance. A side that it replaces stays there too. */
function cardDocuments(profileId: string, plan: RecordData<'insurance'>): Change[] {
  return CARD_SIDES.flatMap((side) => {
    const draft = draftOf(plan[CARD_FIELDS[side]]);
    const title = t(`insurance.card.title.${side}`, { carrier: plan.carrier });
    return draft
      ? createDocument(draft, profileId, { title, category: 'insurance', docDate: calendarDateOf(new Date()) })
      : [];
  });
}

/** Next year's plan takes the rank that will be free when it starts. */
function NewRank({ plans }: { plans: BinderRecord<'insurance'>[] }): ReactElement {
  const startsOn: unknown = useWatch({ name: 'startsOn' });
  const today = useToday();
  useSuggestedValue('rank', nextRank(plans, typeof startsOn === 'string' && startsOn > today ? startsOn : today));
  return <Field name="rank" />;
}

export function InsuranceForm(props: KindFormProps<'insurance'>): ReactElement {
  const { profileId, record, preset } = props;
  const { data, isPending } = useRecords(profileId, 'insurance');
  const plans = data?.records ?? [];
  const today = useToday();
  if (isPending) return <Screen />;
  return (
    <RecordForm
      {...props}
      preset={{ rank: nextRank(plans, today), ...preset }}
      carryOver={(saved) => ({ rank: nextRank([...plans, { data: saved }], today) })}
      alongside={(plan) => cardDocuments(profileId, plan)}
    >
      <Field name="carrier" remember autoCapitalize="words" autoFocus={!record} />
      <Field name="memberId" autoCapitalize="characters" />
      <Field name="groupId" autoCapitalize="characters" />
      <Field name="startsOn" />
      <Field name="endsOn" hint={t('insurance.form.endsOnHint')} />
      {record ? <Field name="rank" /> : <NewRank plans={plans} />}
      <Field name="planName" autoCapitalize="words" />
      <Field name="subscriber" remember autoCapitalize="words" hint={t('insurance.form.subscriberHint')} />
      <SectionLabel>{t('insurance.form.card')}</SectionLabel>
      <CardField side="front" />
      <CardField side="back" />
      <SectionLabel>{t('insurance.form.numbers')}</SectionLabel>
      <Field name="rxBin" inputMode="numeric" />
      <Field name="rxPcn" autoCapitalize="characters" />
      <Field name="rxGroup" autoCapitalize="characters" />
      <SectionLabel>{t('insurance.form.contact')}</SectionLabel>
      <Field name="phone" />
      <Field name="extension" inputMode="numeric" />
      <Field name="notes" />
    </RecordForm>
  );
}
