import { t } from '@care-binder/core/i18n';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_TEXT_GROWTH, colors, column, space, type TextVariant } from '@/constants/theme';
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

interface HeaderTitlesProps {
  title: string;
  subtitle?: string;
  variant: TextVariant;
  centered?: boolean;
}

export function HeaderTitles({ title, subtitle, variant, centered }: HeaderTitlesProps): ReactElement {
  const shared = { centered, maxFontSizeMultiplier: BAR_TEXT_GROWTH };
  return (
    <View style={[styles.titles, variant === 'pageTitle' && styles.rootTitles]}>
      <Text variant={variant} level={1} {...shared}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" {...shared}>
          {subtitle}
        </Text>
      )}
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
      <HeaderTitles title={title} subtitle={subtitle} variant={isRoot ? 'pageTitle' : 'largeTitle'} />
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
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  // With less room than this, the buttons go on to a second line.
  titles: { flexGrow: 1, flexBasis: 116 },
  rootTitles: { paddingLeft: space.sm },
});
