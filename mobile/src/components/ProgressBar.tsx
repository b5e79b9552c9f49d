import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '@/constants/theme';
import { View } from '@/platform/primitives';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.hairline, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.action },
});
