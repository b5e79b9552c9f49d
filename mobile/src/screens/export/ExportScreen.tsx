import { EXPORT_SECTIONS, type ExportSection } from '@care-binder/core/exporting';
import { t } from '@care-binder/core/i18n';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { resolverOf } from '@/forms/resolver';
import type { ScreenProps } from '@/navigation/types';

import { ProfileHeader } from '../records/ProfileHeader';
import { JournalDates, type JournalDateValues } from './JournalDates';
import { SectionChoices } from './SectionChoices';
import { useExport } from './useExport';

const resolver = resolverOf<JournalDateValues>(({ from, to }) =>
  from && to && to < from ? { to: t('records.problems.endBeforeStart') } : undefined,
);

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { profileId } = route.params;
  const [sections, setSections] = useState<readonly ExportSection[]>(EXPORT_SECTIONS);
  const dates = useForm<JournalDateValues>({ defaultValues: { from: null, to: null }, resolver });
  const { progress, start } = useExport(profileId);
  const hasJournal = sections.includes('journalEntry');

  function make(): Promise<void> {
    if (!hasJournal) return start({ sections, journal: {} });
    return dates.handleSubmit(({ from, to }) =>
      start({ sections, journal: { from: from ?? undefined, to: to ?? undefined } }),
    )();
  }

  const footer = (
    <>
      <Text variant="caption" centered aria-live="polite">
        {progress?.label ?? t(sections.length > 0 ? 'exporting.private' : 'exporting.nothingTicked')}
      </Text>
      {progress && <ProgressBar {...progress} />}
      <Button
        icon="share"
        label={t('exporting.make')}
        busy={!!progress}
        disabled={sections.length === 0}
        onPress={make}
      />
    </>
  );
  return (
    <FormProvider {...dates}>
      <Screen header={<ProfileHeader profileId={profileId} title={t('exporting.title')} />} footer={footer}>
        <SectionChoices ticked={sections} onChange={setSections} />
        {hasJournal && <JournalDates />}
      </Screen>
    </FormProvider>
  );
}
