import { calendarDateOf } from '@care-binder/core/dates';
import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { closeDraft, createDocument, draftBytes } from '@/files/drafts';
import { PICTURE_SIZES, redrawPhoto } from '@/files/pictures';
import { pagesToPdf, type ScannedPage } from '@/files/scan';
import { FormScreen } from '@/forms/FormScreen';
import type { FormValues } from '@/forms/formValues';
import { resolverOf } from '@/forms/resolver';
import { useRecord } from '@/hooks/useBinder';
import { save } from '@/hooks/writes';
import type { ScreenProps } from '@/navigation/types';
import { discard, uriOf } from '@/platform/deviceFile';
import { useDroppedFiles } from '@/platform/droppedFiles';
import { toast } from '@/stores/toast';

import { DetailFields, DocumentField } from '../DetailFields';
import { detailProblems, detailsOf, useStartingValues } from './details';
import { IntakeNotices } from './IntakeNotices';
import { ScanPage } from './ScanPage';
import { useCleanUp } from './useCleanUp';
import { useIntake } from './useIntake';

export function ScanScreen({ route }: ScreenProps<'ScanDocument'>): ReactElement {
  const values = useStartingValues(route.params);
  const title = t('documents.scan.defaultTitle', { date: formatDate(calendarDateOf(new Date())) });
  return values ? <ScanForm profileId={route.params.profileId} defaultValues={{ ...values, title }} /> : <Screen />;
}

function moved<Item>(items: readonly Item[], from: number, by: number): Item[] {
  const others = items.filter((_, index) => index !== from);
  others.splice(from + by, 0, items[from]!);
  return others;
}

function ScanForm({ profileId, defaultValues }: { profileId: string; defaultValues: FormValues }): ReactElement {
  const { data: profile } = useRecord('profile', profileId);
  const [pages, setPages] = useState<ScannedPage[]>([]);
  const [isMaking, setMaking] = useState(false);
  const form = useForm({ defaultValues, resolver: resolverOf<FormValues>((values) => detailProblems(values)) });
  const cleanUp = useCleanUp();
  const intake = useIntake(async ({ file }) => {
    const photo = await redrawPhoto(file, PICTURE_SIZES.page);
    cleanUp(() => discard(photo));
    setPages((others) => [...others, { photo, turns: 0 }]);
  }, true);
  useDroppedFiles((dropped) => void intake.take(dropped, 'photos'));

  async function savePdf(values: FormValues): Promise<boolean> {
    if (intake.isBusy || pages.length === 0) {
      toast(t(intake.isBusy ? 'documents.add.wait' : 'documents.scan.nothing'));
      return false;
    }
    setMaking(true);
    try {
      const draft = await draftBytes(await pagesToPdf(pages));
      return await save([createDocument(draft, profileId, detailsOf(values))]).finally(() => closeDraft(draft.id));
    } catch (error) {
      toast(t('common.saveFailed', { reason: (error as Error).message }));
      return false;
    } finally {
      setMaking(false);
    }
  }

  return (
    <FormScreen
      title={t('documents.scan.title')}
      subtitle={profile?.data.name}
      form={form}
      onSave={savePdf}
      hasOtherWork={pages.length > 0}
    >
      {isMaking && <Notice announce tone="info" icon="loader" text={t('documents.scan.making')} />}
      {pages.length === 0 && <Text color="muted">{t('documents.scan.hint')}</Text>}
      {pages.map((page, index) => (
        <ScanPage
          key={uriOf(page.photo)}
          page={page}
          number={index + 1}
          isLast={index === pages.length - 1}
          onMove={(by) => setPages(moved(pages, index, by))}
          onTurn={() => setPages(pages.map((one) => (one === page ? { ...page, turns: (page.turns + 1) % 4 } : one)))}
          onRemove={() => setPages(pages.filter((one) => one !== page))}
        />
      ))}
      <IntakeNotices intake={intake} />
      <Stack gap="sm">
        <Button
          icon="camera"
          label={t(pages.length === 0 ? 'documents.scan.first' : 'documents.scan.next')}
          onPress={() => intake.choose('camera')}
        />
        <Button
          meaning="secondary"
          icon="image"
          label={t('documents.sources.photos')}
          onPress={() => intake.choose('photos')}
        />
      </Stack>
      {pages.length > 0 && (
        <>
          <DocumentField name="title" selectTextOnFocus />
          <DetailFields />
        </>
      )}
    </FormScreen>
  );
}
