import { t } from '@care-binder/core/i18n';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, column, space } from '@/constants/theme';
import { useLeave } from '@/hooks/useLeave';
import { View } from '@/platform/primitives';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** The white bar over a hairline, clear of the status bar. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** Whose binder this is, so that siblings are not mixed up. */
  subtitle?: string;
  /** A first screen: a large title and no way back. */
  isRoot?: boolean;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function Header({ title, subtitle, isRoot, children }: HeaderProps): ReactElement {
  const leave = useLeave();
  return (
    <HeaderBar>
      {!isRoot && <IconButton icon="arrow-left" label={t('common.back')} onPress={leave} />}
      <View style={[styles.titles, isRoot && styles.rootTitles]}>
        <Text variant={isRoot ? 'pageTitle' : 'largeTitle'} level={1}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  content: {
    ...column,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  titles: { flex: 1 },
  rootTitles: { paddingLeft: space.sm },
});
