import { choiceLabel, formatMoment, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { formatVisitPurpose, type Question } from '@care-binder/core/visits';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, Group } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Notice } from '@/components/Notice';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TopFirst } from '@/components/TopFirst';
import { usePdf } from '@/hooks/usePdf';
import type { ScreenProps } from '@/navigation/types';
import { useToday } from '@/stores/clock';

import { Allergies } from '../../emergency/sections/Allergies';
import { Medications } from '../../emergency/sections/Medications';
import { MissingRecord } from '../../records/MissingRecord';
import { ProfileHeader } from '../../records/ProfileHeader';
import { sheetQuery } from '../queries';
import { ShortList } from '../ShortList';
import { WhatChanged } from './WhatChanged';

function questionRow({ id, data }: Question): ReactElement {
  return (
    <Row
      key={id}
      title={data.text}
      subtitle={data.answer ?? (data.status === 'answered' ? choiceLabel(data.status) : undefined)}
    />
  );
}

export function VisitSheetScreen({ route }: ScreenProps<'VisitSheet'>): ReactElement {
  const { id } = route.params;
  const pdf = usePdf();
  const query = useQuery(sheetQuery(id, useToday()));
  const sheet = query.data;
  if (!sheet) return <MissingRecord kind="visit" query={query} />;
  const { visit, summary, changes, questions, otherQuestions, measures, warnings } = sheet;
  const purpose = formatVisitPurpose(visit.data);

  return (
    <Screen
      header={<ProfileHeader profileId={visit.profileId} title={t('visits.sheet.title')} />}
      footer={
        <Button
          icon="printer"
          label={t('visits.sheet.pdf')}
          busy={pdf.isBusy}
          onPress={() => pdf.share((print) => print.visitSheetDocument(sheet))}
        />
      }
    >
      <ReadState query={query} />
      {warnings.map((text) => (
        <Notice key={text} text={text} />
      ))}
      <Card>
        <Stack gap="none">
          <Text variant="heading" level={2}>
            {visit.data.provider}
          </Text>
          <Text variant="title">{formatMoment(visit.data.startsAt, visit.data.timeZone)}</Text>
          {!!purpose && <Text>{purpose}</Text>}
        </Stack>
        {measures.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Card>
      <TopFirst count={1}>
        <WhatChanged changes={changes} />
        <Group label={kindLabel('question', 'many')}>
          {questions.length > 0 ? questions.map(questionRow) : <Row title={t('visits.sheet.noQuestions')} />}
        </Group>
        <ShortList label={t('visits.sheet.otherQuestions')} items={otherQuestions} row={questionRow} />
        <Allergies summary={summary} />
        <Medications summary={summary} />
      </TopFirst>
    </Screen>
  );
}
