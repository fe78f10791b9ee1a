import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppNavigator } from '@/app/navigation/AppNavigator';
import { DialogProvider } from '@/components/DialogProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastProvider } from '@/components/ToastProvider';
import { AppContext } from '@/hooks/AppContext';
import { useAppStartup } from '@/hooks/useAppStartup';
import { createI18n } from '@/i18n/createI18n';
import type { AppServices } from '@/sync/AppServices';
import { palette } from '@/theme';
import { fontAssets } from '@/theme/fonts';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  const [i18n] = useState(() => createI18n(services.deviceInfo.languageTags));
  const appContext = useAppStartup(services, i18n.language);
  const isSessionRestored = useStore(appContext.sessionStore, (state) => state.isRestored);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary>
            <AppContext value={appContext}>
              <QueryClientProvider client={appContext.queryClient}>
                <ToastProvider>
                  <DialogProvider>{isReady && <AppNavigator />}</DialogProvider>
                </ToastProvider>
              </QueryClientProvider>
            </AppContext>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.background },
});
