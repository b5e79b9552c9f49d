import type { CalendarDate } from '@care-binder/core/dates';
import { formatDate } from '@care-binder/core/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
// One by one, since the package's index brings every kind of chart with it.
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Point } from 'victory-native/lib/components/victory-primitives/point';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { View } from '@/platform/primitives';

import type { Series } from './series';

export interface TrendChartProps {
  /** What a screen reader says in the picture's place. */
  label: string;
  dates: CalendarDate[];
  series: Series[];
  /** The top of the scale. */
  max: number;
  width: number;
  height: number;
}

const SCALE_WIDTH = 24;
// Half a caption's line, so that each number of the scale is centred on its rule.
const INSET = 9;
const MARK_SIZE = 4;

export function TrendChart({ label, dates, series, max, width, height }: TrendChartProps): ReactElement {
  const plot = { width: width - SCALE_WIDTH, height };
  const domain = { x: [0, dates.length - 1], y: [0, max] } as { x: [number, number]; y: [number, number] };
  const frame = { ...plot, domain, padding: INSET, standalone: false, groupComponent: <G /> };
  const marks = series.flatMap(({ color, symbol, values }) =>
    values.flatMap((y, x) => (y === null ? [] : { x, y, color, symbol })),
  );
  const ticks = [max, max / 2, 0];
  const [first = '', last = ''] = [dates[0], dates.at(-1)];
  return (
    <Stack gap="xs" accessible role="img" aria-label={label}>
      <Inline gap="none">
        <View style={[styles.scale, { height }]}>
          {ticks.map((tick) => (
            <Text key={tick} variant="caption" allowFontScaling={false}>
              {tick}
            </Text>
          ))}
        </View>
        <Svg {...plot}>
          {[INSET, height / 2, height - INSET].map((y) => (
            <Line key={y} x1={0} x2={plot.width} y1={y} y2={y} stroke={colors.hairline} />
          ))}
          {series.map(({ label: key, color, values }) => (
            <VictoryLine
              key={key}
              {...frame}
              data={values.map((y, x) => ({ x, y }))}
              style={{ data: { stroke: color, strokeWidth: 2 } }}
            />
          ))}
          <VictoryScatter
            {...frame}
            data={marks}
            size={MARK_SIZE}
            style={{ data: { fill: ({ datum }) => datum.color } }}
          />
        </Svg>
      </Inline>
      <Inline style={styles.dates}>
        <Text variant="caption">{formatDate(first, first)}</Text>
        <Text variant="caption">{formatDate(last, last)}</Text>
      </Inline>
      <Inline wrap style={styles.legend}>
        {series.map(({ label: name, color, symbol }) => (
          <Inline key={name} gap="xs">
            <Svg width={16} height={16}>
              <Point x={8} y={8} size={MARK_SIZE + 1} symbol={symbol} style={{ fill: color }} />
            </Svg>
            <Text variant="label">{name}</Text>
          </Inline>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  scale: { width: SCALE_WIDTH, justifyContent: 'space-between' },
  dates: { justifyContent: 'space-between', marginLeft: SCALE_WIDTH },
  legend: { columnGap: space.lg },
});
