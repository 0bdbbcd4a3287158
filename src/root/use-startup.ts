import { focusManager, type QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { httpClient } from '@/shared/api/http-client';
import { watchConnectivity } from '@/shared/connectivity/watch-connectivity';
import { fontSources } from '@/shared/design/fonts';
import { useLanguageStore } from '@/shared/i18n/language-store';
import { useServices } from '@/shared/services/services-context';
import type { AppServices } from '@/shared/services/types';
import { persistSession, restoreSession } from '@/shared/session/session-persistence';
import { bindCacheToUser } from './user-cache';

/** Returns true once the first screen can draw. Reads the device only, never the network. */
export function useStartup(queryClient: QueryClient): boolean {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const started = startRuntime(services, queryClient);
    void started.then(() => setIsRestored(true));
    return () => void started.then((stop) => stop());
  }, [services, queryClient]);

  return isRestored && (areFontsLoaded || fontError !== null);
}

async function startRuntime(services: AppServices, queryClient: QueryClient) {
  httpClient.defaults.baseURL = services.apiBaseUrl;
  const stopConnectivity = watchConnectivity(services.network);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  await Promise.all([
    restoreSession(services).catch(services.crashReporter.reportError),
    useLanguageStore.persist.rehydrate(),
  ]);
  const stopPersistingSession = persistSession(services);
  const unbindCache = await bindCacheToUser(queryClient, services.crashReporter);

  return () => {
    stopConnectivity();
    appState.remove();
    stopPersistingSession();
    unbindCache();
  };
}
