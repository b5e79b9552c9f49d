import { t } from '@care-binder/core/i18n';
import { conditionRemarks } from '@care-binder/core/summaries';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, space, TAP_SIZE } from '@/constants/theme';
import { Pressable } from '@/platform/primitives';

import { Line, Panel, Remarks, type SectionProps } from './Panel';

/** The critical diagnoses or equipment, with the others one tap away. */
export function Conditions({ summary, name }: SectionProps & { name: 'diagnoses' | 'equipment' }): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  const listing = summary[name];
  const { entries, others, warnings, whenEmpty } = listing;
  if (!whenEmpty && entries.length + warnings.length + others.length === 0) return null;

  const lines = (shown: typeof entries, variant: 'largeTitle' | 'title'): ReactElement[] =>
    shown.map((entry) => (
      <Line key={entry.id} cautions={entry.cautions}>
        <Text variant={variant}>{entry.data.name}</Text>
        <Remarks remarks={conditionRemarks(entry)} />
      </Line>
    ));

  return (
    <Panel title={t(`emergency.${name}.title`)} listing={listing} isNone={others.length > 0}>
      {lines(entries, 'largeTitle')}
      {others.length > 0 && (
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
        >
          <Text variant="title" color="action" style={styles.count}>
            {t(`emergency.${name}.others`, { count: others.length })}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
        </Pressable>
      )}
      {isOpen && lines(others, 'title')}
    </Panel>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  pressed: { backgroundColor: colors.tint },
  count: { flex: 1 },
});
