import { t } from '@care-binder/core/i18n';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Rises over the screen for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: top + space.xxl }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <Inline style={styles.top}>
            <Text variant="largeTitle" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Inline>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  top: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.md },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.xl, paddingTop: space.sm },
});
