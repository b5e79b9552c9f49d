import type { CalendarDate } from '@care-binder/core/dates';
import {
  choiceLabel,
  fieldLabel,
  formatDate,
  formatMoment,
  joinParts,
  keepAmountsWholeAcross,
} from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { dosingOf, timingOf } from '@care-binder/core/medications';
import { searchableValues, titleOf, type AnyRecord } from '@care-binder/core/records';
import { excerptOf, type Excerpt } from '@care-binder/core/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import { Text as PlainText } from '@/platform/primitives';
import { useTypeface } from '@/platform/typeface';
import { useToday } from '@/stores/clock';

/** What keeps a result from being mistaken: its date, or that it is no longer in force. */
function contextOf({ kind, data }: AnyRecord, today: CalendarDate): string | undefined {
  switch (kind) {
    case 'medication':
      return joinParts(timingOf(data, today), dosingOf(data));
    case 'allergy':
      return choiceLabel(data.severity);
    case 'diagnosis':
      return data.resolvedOn && t('binder.diagnoses.resolvedOn', { date: formatDate(data.resolvedOn) });
    case 'visit':
      return joinParts(
        formatMoment(data.startsAt, data.timeZone),
        data.status === 'cancelled' && choiceLabel(data.status),
      );
    case 'journalEntry':
      return formatMoment(data.occurredAt);
    case 'document':
      return formatDate(data.docDate);
    case 'immunization':
      return data.givenOn && formatDate(data.givenOn);
    default:
      return undefined;
  }
}

interface SearchResultProps {
  record: AnyRecord;
  words: readonly string[];
  onPress: () => void;
}

export function SearchResult({ record, words, onPress }: SearchResultProps): ReactElement {
  const today = useToday();
  const title = titleOf(record);
  const inTitle = excerptOf(title, words);
  const isTitleWhole = inTitle && `${inTitle.before}${inTitle.match}${inTitle.after}` === title;
  const elsewhere = isTitleWhole ? undefined : firstMatch(record, words);
  return (
    <Row title={isTitleWhole ? <Marked {...inTitle} /> : title} subtitle={contextOf(record, today)} onPress={onPress}>
      {elsewhere && (
        <Text variant="detail" color="body">
          {`${fieldLabel(record.kind, elsewhere.field)}: `}
          <Marked {...elsewhere.excerpt} />
        </Text>
      )}
    </Row>
  );
}

function firstMatch(
  { kind, data }: AnyRecord,
  words: readonly string[],
): { field: string; excerpt: Excerpt } | undefined {
  for (const { field, text } of searchableValues(kind, data)) {
    const excerpt = excerptOf(text, words);
    if (excerpt) return { field, excerpt };
  }
  return undefined;
}

function Marked(excerpt: Excerpt): ReactElement {
  const [before, match, after] = keepAmountsWholeAcross([excerpt.before, excerpt.match, excerpt.after]);
  return (
    <>
      {before}
      <PlainText testID="match" style={[styles.match, useTypeface('800')]}>
        {match}
      </PlainText>
      {after}
    </>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.tint },
});
