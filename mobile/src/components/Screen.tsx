import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, column, space } from '@/constants/theme';
import { View, ViewAboveKeyboard } from '@/platform/primitives';

import { IconButton } from './IconButton';

/** The tab bar keeps its screens clear of the home bar. */
export const OverTabBar = createContext(false);

export interface FrameProps {
  header?: ReactNode;
  /** Stays in view under the header: a search box, filter chips, a banner. */
  pinned?: ReactNode;
  /** Stays in view at the foot, above the keyboard. */
  footer?: ReactNode;
  /** The round add button. */
  add?: { label: string; onPress: () => unknown };
  /** White, as forms are. */
  plain?: boolean;
}

/** A screen whose content does its own scrolling. */
export function Frame({
  header,
  pinned,
  footer,
  add,
  plain,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const isOverTabBar = use(OverTabBar);
  return (
    <ViewAboveKeyboard style={[styles.frame, plain && styles.plain]}>
      {header}
      <View style={[styles.fill, { paddingLeft: left, paddingRight: right, paddingBottom: isOverTabBar ? 0 : bottom }]}>
        {!!pinned && <View style={styles.pinned}>{pinned}</View>}
        <View style={styles.fill}>
          {children}
          {add && (
            <View style={styles.addLane}>
              <IconButton look="floating" icon="plus" {...add} />
            </View>
          )}
        </View>
        {!!footer && <View style={[styles.footer, plain && styles.ruled]}>{footer}</View>}
      </View>
    </ViewAboveKeyboard>
  );
}

/** A scrolling column of cards. */
export function Screen({
  children,
  scrollRef,
  ...frame
}: FrameProps & { children?: ReactNode; scrollRef?: Ref<ScrollView> }): ReactElement {
  return (
    <Frame {...frame}>
      <ScrollView ref={scrollRef} {...scrolling} contentContainerStyle={contentStyle(frame)}>
        {children}
      </ScrollView>
    </Frame>
  );
}

export function contentStyle({ plain, add }: FrameProps): StyleProp<ViewStyle> {
  return [styles.content, plain && styles.roomy, add && styles.clearOfAdd];
}

// A keyboard user can only scroll what can take focus.
export const scrolling = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 } as const;

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  plain: { backgroundColor: colors.card },
  fill: { flex: 1 },
  pinned: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  content: { ...column, gap: space.md, padding: space.lg, paddingBottom: space.section },
  roomy: { gap: space.xl },
  clearOfAdd: { paddingBottom: 96 },
  addLane: {
    ...column,
    position: 'absolute',
    bottom: space.lg,
    alignItems: 'flex-end',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  // White on white, the fields would seem cut off where they scroll under it.
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
});
