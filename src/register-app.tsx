import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesContext } from '@/shared/services/services-context';
import type { AppServices } from '@/shared/services/types';

/** Starts the app on the given services. Each entry point calls this once. */
export function registerApp(services: AppServices) {
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  });
}
