import { t } from '@care-binder/core/i18n';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { LaunchFailure } from '@/components/LaunchFailure';
import { Toast } from '@/components/Toast';
import { colors } from '@/constants/theme';
import { startFiles } from '@/files/start';
import { queryClient, refreshQueriesOnChange } from '@/hooks/queryClient';
import { linking } from '@/navigation/linking';
import { RootStack } from '@/navigation/RootStack';
import { View } from '@/platform/primitives';
import { loadTypeface } from '@/platform/typeface';
import { startClock } from '@/stores/clock';
import { restoreSession, useSession } from '@/stores/session';
import { startSync } from '@/sync';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page } };

// A browser keeps titles in its history, so they name no child.
const documentTitle = { formatter: () => t('common.appName') };

export function App(): ReactElement {
  const isRestored = useSession(({ status }) => status !== 'loading');
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    restoreSession().catch(setFailure);
    void loadTypeface();
    const stops = [refreshQueriesOnChange(), startClock(), startSync(), startFiles()];
    return () => stops.forEach((stop) => stop());
  }, []);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <View role="main" style={styles.app}>
          <StatusBar style="dark" />
          {failure && <LaunchFailure error={failure} />}
          {isRestored && (
            <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
              <RootStack />
            </NavigationContainer>
          )}
          <Toast />
          <ConfirmationSheet />
        </View>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
