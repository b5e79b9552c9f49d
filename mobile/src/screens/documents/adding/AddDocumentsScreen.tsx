import { categoryFromTitles } from '@care-binder/core/files';
import { fieldLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { createDocument } from '@/files/drafts';
import { FieldFrame } from '@/forms/FieldFrame';
import { FormScreen } from '@/forms/FormScreen';
import type { FormValues } from '@/forms/formValues';
import { resolverOf } from '@/forms/resolver';
import { useRecord } from '@/hooks/useBinder';
import { save } from '@/hooks/writes';
import type { RootNavigation, ScreenProps } from '@/navigation/types';
import { useDroppedFiles } from '@/platform/droppedFiles';
import { toast } from '@/stores/toast';

import { DetailFields } from '../DetailFields';
import type { AddingParams } from '../routes';
import { BatchFileField, titleFieldOf } from './BatchFileField';
import { detailProblems, detailsOf, useStartingValues } from './details';
import { takeHandedOver } from './handOver';
import { IntakeNotices } from './IntakeNotices';
import { SourceButtons } from './SourceButtons';
import { SourceRows } from './SourceRows';
import { useBatch } from './useBatch';

export function AddDocumentsScreen({ route }: ScreenProps<'AddDocuments'>): ReactElement {
  return <AddDocuments {...route.params} />;
}

export function AddDocuments(params: AddingParams): ReactElement {
  const defaultValues = useStartingValues(params);
  return defaultValues ? <BatchForm params={params} defaultValues={defaultValues} /> : <Screen />;
}

function BatchForm({ params, defaultValues }: { params: AddingParams; defaultValues: FormValues }): ReactElement {
  const { profileId } = params;
  const navigation = useNavigation<RootNavigation>();
  const { data: profile } = useRecord('profile', profileId);
  const { files, duplicates, intake, remove, addAgain } = useBatch(profileId);
  const isDropping = useDroppedFiles((dropped) => void intake.take(dropped, 'files'));
  const form = useForm({
    defaultValues,
    resolver: resolverOf<FormValues>((values) =>
      Object.assign({}, ...files.map((file) => detailProblems(values, titleFieldOf(file)))),
    ),
  });

  const takeDropped = useEffectEvent(() => void intake.take(takeHandedOver(), 'files'));
  useEffect(() => takeDropped(), []);

  const suggestDetails = useEffectEvent(() => {
    for (const file of files) {
      if (form.getValues(titleFieldOf(file)) === undefined) form.setValue(titleFieldOf(file), file.title);
    }
    if (params.category || form.getFieldState('category').isDirty) return;
    form.resetField('category', { defaultValue: categoryFromTitles(files.map(({ title }) => title)) ?? 'other' });
  });
  useLayoutEffect(() => suggestDetails(), [files.length]);

  async function saveAll(values: FormValues): Promise<boolean> {
    if (intake.isBusy || files.length === 0) {
      toast(t(intake.isBusy ? 'documents.add.wait' : 'documents.add.nothing'));
      return false;
    }
    const now = Date.now();
    const isSaved = await save(
      files.map((file, index) => {
        // A millisecond apart, so that the list shows them in the order in which they were picked.
        const addedAt = new Date(now - index).toISOString();
        return createDocument(file, profileId, { ...detailsOf(values, titleFieldOf(file)), addedAt });
      }),
    );
    if (isSaved) toast(t('documents.add.saved', { count: files.length }));
    return isSaved;
  }

  return (
    <FormScreen
      title={t('documents.add.title')}
      subtitle={profile?.data.name}
      form={form}
      onSave={saveAll}
      hasOtherWork={files.length > 0}
    >
      {isDropping && <Notice tone="info" icon="download" text={t('documents.sources.dropping')} />}
      <IntakeNotices intake={intake} />
      {duplicates.map(({ id, name, sameAs }) => (
        <Notice
          key={id}
          announce
          icon="copy"
          title={name && t('documents.refused.named', { name })}
          text={t('documents.refused.duplicate', { title: sameAs })}
        >
          <Button compact meaning="secondary" label={t('documents.refused.addAgain')} onPress={() => addAgain(id)} />
        </Notice>
      ))}
      {files.map((file, index) => (
        <BatchFileField
          key={file.id}
          file={file}
          label={
            files.length > 1 ? t('documents.add.numbered', { number: index + 1 }) : fieldLabel('document', 'title')
          }
          onRemove={() => remove(file.id)}
        />
      ))}
      {files.length === 0 ? (
        <SourceRows intake={intake} onScan={() => navigation.replace('ScanDocument', params)} />
      ) : (
        <>
          <FieldFrame label={t('documents.add.more')}>
            <SourceButtons intake={intake} purpose={t('documents.add.more')} />
          </FieldFrame>
          {files.length > 1 && <SectionLabel>{t('documents.add.forAll', { count: files.length })}</SectionLabel>}
          <DetailFields />
        </>
      )}
    </FormScreen>
  );
}
