import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { createQueryClient } from '@/shared/api/query-client';
import { SheetProvider } from '@/shared/components/sheet-provider';
import { ToastHost } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';
import { useLocale } from '@/shared/i18n/language-store';
import { useServices } from '@/shared/services/services-context';
import { CrashScreen } from './crash-screen';
import { SessionNavigator } from './session-navigator';
import { useStartup } from './use-startup';

void SplashScreen.preventAutoHideAsync();

export function AppShell() {
  const { crashReporter } = useServices();
  const [queryClient] = useState(createQueryClient);
  const isReady = useStartup(queryClient);
  const locale = useLocale();

  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView testID="app-root">
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => crashReporter.reportError(error)}
        // Cached data that caused the crash would cause it again.
        onReset={() => queryClient.clear()}
      >
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider>
            <SheetProvider>
              <SessionNavigator />
            </SheetProvider>
            <ToastHost />
          </KeyboardProvider>
        </QueryClientProvider>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
