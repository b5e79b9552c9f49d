import { choiceLabel, formatMonth } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import {
  formatVisitEnd,
  formatVisitPurpose,
  formatVisitStart,
  isAhead,
  visitDate,
  type Visit,
} from '@care-binder/core/visits';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { radius, space, tones } from '@/constants/theme';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { View } from '@/platform/primitives';
import { useNow } from '@/stores/clock';

interface VisitRowProps {
  visit: Visit;
  openQuestions?: number;
  /** In the place of opening the visit. */
  onPress?: () => unknown;
  trailing?: ReactNode;
}

export const VisitRow = memo(function VisitRow(props: VisitRowProps): ReactElement {
  const { visit, openQuestions = 0, onPress, trailing } = props;
  const { data } = visit;
  const now = useNow();
  const { open } = useRecordLinks();
  const date = visitDate(data);
  const { ink, ground } = tones[isAhead(data, now) ? 'info' : 'quiet'];
  const end = formatVisitEnd(data);
  const purpose = formatVisitPurpose(data);

  const tile = (
    <View aria-hidden style={[styles.tile, { backgroundColor: ground }]}>
      <Text variant="section" color={ink}>
        {formatMonth(date).slice(0, 3)}
      </Text>
      <Text variant="largeTitle" color={ink}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
  return (
    <Row
      leading={tile}
      title={data.provider}
      subtitle={formatVisitStart(data, now)}
      trailing={trailing}
      onPress={onPress ?? (() => open(visit))}
    >
      {!!end && <Text variant="detail">{end}</Text>}
      {!!purpose && (
        <Text variant="detail" color="body">
          {purpose}
        </Text>
      )}
      {data.status === 'cancelled' && <Badge tone="attention" icon="slash" label={choiceLabel('cancelled')} />}
      {openQuestions > 0 && <Badge icon="help-circle" label={t('visits.openQuestions', { count: openQuestions })} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: { minWidth: 48, alignItems: 'center', padding: space.xs, borderRadius: radius.field },
});
