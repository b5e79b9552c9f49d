import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { nearestVisits } from '@care-binder/core/visits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Inline } from '@/components/Stack';
import { kindIcons } from '@/constants/kindIcons';
import { space } from '@/constants/theme';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import { useNow } from '@/stores/clock';

import { useAgenda } from './useAgenda';
import { VisitRow } from './VisitRow';

/** Today's visits and the next one, with the way to a visit sheet and to a new question. */
export function NextVisitCard({ profileId }: ProfileProps): ReactElement | null {
  const navigation = useNavigation();
  const { add, list } = useRecordLinks();
  const { agenda } = useAgenda(profileId);
  const now = useNow();
  const nearest = agenda ? nearestVisits(agenda, now) : [];
  const waiting = agenda?.pool.length ?? 0;
  if (nearest.length + waiting === 0) return null;
  const first = nearest[0]?.visit;
  const label = first ? t('visits.card.next', { count: nearest.length }) : kindLabel('question', 'many');

  return (
    <Group label={label}>
      {nearest.map(({ visit, questions }) => (
        <VisitRow key={visit.id} visit={visit} openQuestions={questions.length} />
      ))}
      {waiting > 0 && (
        <Row
          icon={kindIcons.question}
          title={t('visits.card.pool', { count: waiting })}
          onPress={() => list(profileId, 'question')}
        />
      )}
      <Inline wrap gap="none" style={styles.actions}>
        <Button
          compact
          meaning="link"
          icon="plus"
          label={t('visits.card.ask')}
          onPress={() => add(profileId, 'question')}
        />
        {first && (
          <Button
            compact
            meaning="link"
            icon="clipboard"
            label={t('visits.sheet.title')}
            spokenLabel={t('visits.card.sheetFor', { provider: first.data.provider })}
            onPress={() => navigation.navigate('VisitSheet', { profileId, id: first.id })}
          />
        )}
      </Inline>
    </Group>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-around', padding: space.xs },
});
