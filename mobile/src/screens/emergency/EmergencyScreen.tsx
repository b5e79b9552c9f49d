import { t } from '@care-binder/core/i18n';
import { emergencySummary } from '@care-binder/core/summaries';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { EmergencyBanner } from '@/components/EmergencyBanner';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useKeyFacts } from '@/hooks/useBinder';
import type { ProfileProps } from '@/navigation/area';
import type { ScreenProps } from '@/navigation/types';
import { keepAwake } from '@/platform/keepAwake';
import { useToday } from '@/stores/clock';
import { useHoldScreen } from '@/stores/holds';

import { ProfileChooser } from './ProfileChooser';
import { ShareButton } from './ShareButton';
import { Summary } from './Summary';

export function EmergencyScreen({ route }: ScreenProps<'EmergencySummary'>): ReactElement {
  return <Emergency profileId={route.params?.profileId ?? null} />;
}

export function EmergencyTab({ profileId }: ProfileProps): ReactElement {
  return <Emergency profileId={profileId} />;
}

/** With no `profileId` it reads every profile, so that an only child's summary still takes one read. */
function Emergency({ profileId }: { profileId: string | null }): ReactElement {
  const query = useKeyFacts(profileId);
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  useFocusEffect(keepAwake);
  useHoldScreen(useIsFocused());

  // Whoever is handed the phone must see the name and the allergies first, wherever the tab was left.
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  useEffect(
    () => navigation.addListener('tabPress', () => scrollRef.current?.scrollTo({ y: 0, animated: false })),
    [navigation],
  );

  // After a failed read the last answer may be out of date, so it is not shown.
  const records = query.isError ? undefined : query.data;
  const summary = useMemo(() => {
    const isOneChild = records && records.profile.records.length + records.profile.unreadable === 1;
    return isOneChild ? emergencySummary(records, today) : undefined;
  }, [records, today]);

  const header = (
    <Header title={t('common.tabs.Emergency')} subtitle={summary?.profile?.data.name}>
      {summary?.profile && <ShareButton summary={{ ...summary, profile: summary.profile }} />}
    </Header>
  );
  return (
    <Screen header={header} pinned={<EmergencyBanner />} scrollRef={scrollRef}>
      {summary ? (
        <Summary summary={summary} scrollRef={scrollRef} />
      ) : (
        <ProfileChooser query={query} profileId={profileId} />
      )}
    </Screen>
  );
}
