import { calendarDateOf } from '@care-binder/core/dates';
import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import {
  create,
  problemsOf,
  titleOf,
  update,
  type BinderRecord,
  type Change,
  type Kind,
  type Problems,
  type RecordData,
} from '@care-binder/core/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useRecord } from '@/hooks/useBinder';
import { deleteWithUndo, newId, save } from '@/hooks/writes';
import { toast } from '@/stores/toast';

import { FormScreen } from './FormScreen';
import { changedFields, toData, toFormValues, type FormValues } from './formValues';
import { resolverOf } from './resolver';

/** What a kind's own form receives, and hands on to `RecordForm`. */
export interface KindFormProps<K extends Kind> {
  kind: K;
  profileId: string;
  /** The record as it was when the form opened. Absent for a new one. */
  record?: BinderRecord<K>;
  /** Starting values for a new record. */
  preset?: Partial<RecordData<K>>;
}

interface RecordFormProps<K extends Kind> extends KindFormProps<K> {
  title?: string;
  /** Sets or clears fields that follow from others, before the data is checked. */
  complete?: (entered: Partial<RecordData<K>>) => Partial<RecordData<K>>;
  /** Rules that only this form has. */
  check?: (entered: Partial<RecordData<K>>) => Problems | undefined;
  /** Other changes to write in the same transaction. False keeps the form open and writes nothing. */
  alongside?: (data: RecordData<K>, id: string) => Change[] | Promise<Change[] | false>;
  afterSave?: (id: string) => void;
  /** What "Save and add another" carries over from the record just saved. False leaves the button out. */
  carryOver?: ((saved: RecordData<K>) => Partial<RecordData<K>>) | false;
  /** False leaves the delete button out. */
  deletable?: boolean;
  children: ReactNode;
}

/** Adds or edits one record. An edit writes only the fields that were changed. */
export function RecordForm<K extends Kind>(props: RecordFormProps<K>): ReactElement {
  const { kind, record, preset, carryOver } = props;
  const [round, setRound] = useState<{ id: string; carried?: Partial<RecordData<K>> }>(() => ({
    id: record?.id ?? newId(),
  }));

  function startAnother(saved: RecordData<K>): void {
    toast(t('common.saved', { kind: titleOf({ kind, data: saved }) }));
    setRound({ id: newId(), carried: carryOver ? carryOver(saved) : undefined });
  }

  const onAnother = record || carryOver === false ? undefined : startAnother;
  return (
    <OneRecordForm
      key={round.id}
      {...props}
      id={round.id}
      preset={{ ...preset, ...round.carried } as typeof preset}
      onAnother={onAnother}
    />
  );
}

function OneRecordForm<K extends Kind>(
  props: RecordFormProps<K> & { id: string; onAnother?: (saved: RecordData<K>) => void },
): ReactElement {
  const {
    kind,
    id,
    record,
    preset,
    title,
    complete,
    check,
    alongside,
    afterSave,
    onAnother,
    deletable = true,
    children,
  } = props;
  const profileId = kind === 'profile' ? id : props.profileId;
  const { data: profile } = useRecord('profile', props.profileId);
  const [defaultValues] = useState(() => toFormValues(kind, record?.data ?? preset ?? {}));

  function dataOf(values: FormValues): RecordData<K> {
    const entered = toData(values) as Partial<RecordData<K>>;
    return toData({ ...entered, ...complete?.(entered) }) as RecordData<K>;
  }

  const form = useForm({
    defaultValues,
    resolver: resolverOf<FormValues>((values) => ({
      ...check?.(dataOf(values)),
      ...problemsOf(kind, dataOf(values), calendarDateOf(new Date())),
    })),
  });

  async function write(values: FormValues): Promise<boolean> {
    const isUnchanged = record && Object.keys(changedFields(defaultValues, values)).length === 0;
    const data = isUnchanged ? record.data : dataOf(values);
    const others = (await alongside?.(data, id)) ?? [];
    if (!others) return false;
    if (isUnchanged) return save(others);
    const change = record
      ? update(record, changedFields(toData(defaultValues), data) as Partial<RecordData<K>>)
      : create(kind, id, profileId, data);
    return save([change, ...others]);
  }

  return (
    <FormScreen
      title={title ?? kindLabel(kind, record ? 'edit' : 'add')}
      subtitle={profile?.data.name}
      form={form}
      onSave={write}
      afterSave={afterSave && (() => afterSave(id))}
      onAnother={onAnother && (() => onAnother(dataOf(form.getValues())))}
      onDelete={record && deletable ? () => deleteWithUndo(record) : undefined}
    >
      {children}
    </FormScreen>
  );
}
