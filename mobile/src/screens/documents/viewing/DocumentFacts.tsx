import { formatBytes } from '@care-binder/core/files';
import { choiceLabel, formatLongDate, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, column, space } from '@/constants/theme';
import { useFiles } from '@/files/state';
import { retryUploads } from '@/files/uploads';
import { useRecord } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { FileBadges } from '../FileBadges';
import { visitWords } from '../visitWords';

/** Long notes scroll here, so that they are never cut and the pages keep most of the screen. */
export function DocumentFacts({ document }: { document: BinderRecord<'document'> }): ReactElement {
  const { title, category, docDate, sizeBytes, notes, visitId } = document.data;
  const { data: visit } = useRecord('visit', visitId);
  const { open } = useRecordLinks();
  const reason = useFiles(({ held }) => !document.file && held[document.id]?.failure);
  return (
    <ScrollView tabIndex={0} style={styles.strip} contentContainerStyle={styles.facts}>
      <Text variant="title" level={2} selectable>
        {title}
      </Text>
      <Text variant="detail">{joinParts(choiceLabel(category), formatLongDate(docDate), formatBytes(sizeBytes))}</Text>
      <FileBadges document={document} />
      {!!reason && (
        <Notice text={t('documents.standing.failedHint', { reason })}>
          <Button
            compact
            meaning="secondary"
            label={t('documents.standing.retry')}
            onPress={() => retryUploads([document.id])}
          />
        </Notice>
      )}
      {!!notes && <Text selectable>{notes}</Text>}
      {visit && (
        <Inline>
          <Button compact meaning="link" icon="calendar" label={visitWords(visit)} onPress={() => open(visit)} />
        </Inline>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  facts: { ...column, gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});
