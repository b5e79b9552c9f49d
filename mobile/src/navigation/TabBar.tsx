import { t } from '@care-binder/core/i18n';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { BAR_TEXT_GROWTH, colors, column, radius, space } from '@/constants/theme';
import { Pressable, View } from '@/platform/primitives';

import type { TabName } from './types';

export const TAB_ICONS: Record<TabName, IconName> = {
  Binder: 'book-open',
  Journal: 'edit-3',
  Emergency: 'alert-octagon',
  Documents: 'file-text',
  Assistant: 'message-circle',
};

/** Our own, since the stock bar has a fixed height and cuts its labels in large text. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isChosen = index === state.index;
          const isEmergency = name === 'Emergency';
          const ink = isEmergency ? 'emergency' : isChosen ? 'action' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isChosen}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View style={[styles.pill, isChosen && (isEmergency ? styles.chosenEmergency : styles.chosen)]}>
                <Icon name={TAB_ICONS[name]} size={22} color={ink} />
              </View>
              <Text
                variant="caption"
                weight="700"
                color={ink}
                centered
                maxFontSizeMultiplier={BAR_TEXT_GROWTH}
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pressed: { backgroundColor: colors.page },
  pill: { paddingHorizontal: 14, paddingVertical: space.xs, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.tint },
  chosenEmergency: { backgroundColor: colors.emergencyGround },
  label: { maxWidth: '100%', fontSize: 12 },
});
