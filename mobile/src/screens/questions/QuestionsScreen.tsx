import { joinParts, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { formatVisitStart, type Agenda, type Question } from '@care-binder/core/visits';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card, SectionLabel } from '@/components/Card';
import { Chip, ChipBar } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/List';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { kindIcons } from '@/constants/kindIcons';
import { space } from '@/constants/theme';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import { View } from '@/platform/primitives';
import { useNow } from '@/stores/clock';
import { useSyncStatus } from '@/stores/syncStatus';

import { ProfileHeader } from '../records/ProfileHeader';
import { useAgenda } from '../visits/useAgenda';
import { AttachButtons } from './AttachButtons';

interface Item {
  question: Question;
  label?: string;
  hint?: string;
  isWaiting?: boolean;
}

/** Those waiting for a visit come first, since they are the ones with something to decide. */
function openItems({ pool, ahead, next }: Agenda, now: string): Item[] {
  const hint = next
    ? t('visits.questions.nextIs', { provider: next.data.provider, when: formatVisitStart(next.data, now) })
    : t('visits.questions.noVisit');
  return [
    ...pool.map((question, index) => ({
      question,
      isWaiting: true,
      ...(index === 0 && { label: t('visits.questions.pool'), hint }),
    })),
    ...ahead.flatMap(({ visit: { data }, questions }) =>
      questions.map((question, index) => ({
        question,
        label: index === 0 ? joinParts(data.provider, formatVisitStart(data, now)) : undefined,
      })),
    ),
  ];
}

export function QuestionsScreen({ profileId }: ProfileProps): ReactElement {
  const { add, open } = useRecordLinks();
  const now = useNow();
  const [shown, setShown] = useState<'open' | 'answered'>('open');
  const { agenda, query } = useAgenda(profileId);
  const answered = usePagedRecords(profileId, 'question', { facet: 'answered' });
  const unreadable = query.data?.unreadableQuestions;
  const isWhole = useSyncStatus(({ firstSyncDone }) => firstSyncDone) && unreadable === 0;
  const items: Record<typeof shown, Item[]> = {
    open: agenda ? openItems(agenda, now) : [],
    answered: answered.records.map((question) => ({ question })),
  };

  const addOne = { label: kindLabel('question', 'add'), onPress: () => add(profileId, 'question') };

  return (
    <ListScreen
      header={<ProfileHeader profileId={profileId} title={kindLabel('question', 'many')} />}
      pinned={
        <ChipBar label={t('visits.questions.filter')}>
          {(['open', 'answered'] as const).map((status) => (
            <Chip
              key={status}
              label={t(`records.choices.${status}`)}
              chosen={shown === status}
              onPress={() => setShown(status)}
            />
          ))}
        </ChipBar>
      }
      add={isWhole && items[shown].length === 0 ? undefined : addOne}
      data={items[shown]}
      keyExtractor={({ question }) => question.id}
      onEndReached={shown === 'answered' ? answered.loadMore : undefined}
      ListHeaderComponent={
        isWhole && !answered.isError ? null : (
          <ReadState query={answered.isError ? answered : query} unreadable={unreadable} />
        )
      }
      ListEmptyComponent={
        isWhole ? (
          <EmptyState
            icon={kindIcons.question}
            title={t(`visits.questions.empty.${shown}`)}
            hint={t(`visits.questions.emptyHint.${shown}`)}
          >
            <Button icon="plus" {...addOne} />
          </EmptyState>
        ) : null
      }
      renderItem={({ item: { question, label, hint, isWaiting } }) => (
        <Stack gap="sm">
          {!!label && <SectionLabel>{label}</SectionLabel>}
          {!!hint && <Text variant="detail">{hint}</Text>}
          <Card flush>
            <Row title={question.data.text} onPress={() => open(question)}>
              {!!question.data.answer && <Text>{question.data.answer}</Text>}
              <Text variant="caption">{t(`visits.questions.source.${question.data.source}`)}</Text>
            </Row>
            {isWaiting && !!agenda?.ahead.length && (
              <View style={styles.actions}>
                <AttachButtons question={question} agenda={agenda} />
              </View>
            )}
          </Card>
        </Stack>
      )}
    />
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
});
