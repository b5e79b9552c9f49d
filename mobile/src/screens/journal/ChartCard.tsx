import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { column, space } from '@/constants/theme';
import { View } from '@/platform/primitives';

import type { TrendChartProps } from './TrendChart';
import { useChartCode } from './useChartCode';

interface ChartCardProps extends Pick<TrendChartProps, 'dates' | 'series' | 'max'> {
  title: string;
  hint: string;
  /** In the place of a chart with no line. */
  emptyText: string;
}

const HEIGHT = 150;
/** The screen's and the card's padding and border, on both sides. */
const MARGINS = 4 * space.lg + 2;

export function ChartCard({ title, hint, emptyText, ...chart }: ChartCardProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  // Worked out, since measuring would cost a frame with no chart in it.
  const width = Math.min(useWindowDimensions().width - left - right, column.maxWidth) - MARGINS;
  const isEmpty = chart.series.length === 0;
  const code = useChartCode(!isEmpty);
  return (
    <Card>
      <Stack gap="none">
        <Text variant="title" level={2}>
          {title}
        </Text>
        <Text variant="detail">{isEmpty ? emptyText : hint}</Text>
      </Stack>
      {!isEmpty && code.isPending && <View style={{ height: HEIGHT }} />}
      {!isEmpty && code.isError && (
        <Notice text={t('journal.trends.chartFailed')}>
          <Button compact meaning="secondary" label={t('common.retry')} onPress={code.refetch} />
        </Notice>
      )}
      {!isEmpty && code.data && (
        <code.data.TrendChart {...chart} label={t('journal.trends.chart', { title })} width={width} height={HEIGHT} />
      )}
    </Card>
  );
}
