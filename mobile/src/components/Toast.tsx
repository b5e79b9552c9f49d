import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, space } from '@/constants/theme';
import { View } from '@/platform/primitives';
import { dismissToast, useToast } from '@/stores/toast';

import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const READING_MS = { base: 2500, perCharacter: 50, withAction: 10_000 };
const CLEAR_OF_TABS_AND_ADD_BUTTON = 148;

export function Toast(): ReactElement {
  const current = useToast((state) => state.current);
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(current?.text);

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(
      dismissToast,
      current.action ? READING_MS.withAction : READING_MS.base + current.text.length * READING_MS.perCharacter,
    );
    return () => clearTimeout(timer);
  }, [current]);

  function act(): void {
    dismissToast();
    current?.action?.run();
  }

  return (
    <View role="status" aria-live="polite" style={[styles.lane, { bottom: bottom + CLEAR_OF_TABS_AND_ADD_BUTTON }]}>
      {current && (
        <View style={styles.toast}>
          <Text color="onAction" weight="600" style={styles.words}>
            {current.text}
          </Text>
          {current.action && <Button compact meaning="secondary" label={current.action.label} onPress={act} />}
        </View>
      )}
    </View>
  );
}

// Only the action takes a tap, so that a toast never blocks what is under it.
const styles = StyleSheet.create({
  lane: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.title,
    pointerEvents: 'box-none',
  },
  words: { flexShrink: 1, pointerEvents: 'none' },
});
