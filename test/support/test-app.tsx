import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { httpClient } from '@/shared/api/http-client';
import { selectLanguage } from '@/shared/i18n/language-store';
import { ServicesContext } from '@/shared/services/services-context';
import { SESSION_STORAGE_KEY } from '@/shared/session/session-persistence';
import { startFakeApi, type FakeApi } from '../../dev/fake-api/start-fake-api';
import { createFakeServices, type FakeServices } from './fake-services';

// Importing this file gives each test of the importing file a fresh fake API and fake device.
export let api: FakeApi;
export let services: FakeServices;
export const user = userEvent.setup();

// React Query's timers outlive the app. They must not keep a Jest worker alive, and a throttled
// cache write must not land in the next test's storage.
const queryTimers = new Set<NodeJS.Timeout>();
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timer = setTimeout(callback, delay).unref();
    queryTimers.add(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeAll(async () => {
  api = await startFakeApi({ port: 0 });
  // React Native's XMLHttpRequest has no network in Jest.
  httpClient.defaults.adapter = jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http');
});

beforeEach(() => {
  queryTimers.forEach((timer) => clearTimeout(timer));
  queryTimers.clear();
  api.reset();
  services = createFakeServices(api.baseUrl);
  httpClient.interceptors.request.clear();
  selectLanguage('device');
});

afterAll(() => api.close());

/** Starts the whole app at `path`, with whatever the fake device has stored. */
export async function launchApp(path = '/') {
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('src/app')} location={path} />
    </ServicesContext>,
  );
  await screen.findByTestId('app-root');
}

/** Starts the app signed in as the fixture user with `handle`. */
export async function launchAppAs(handle: string, path = '/') {
  const { token, user: account } = api.createSession(handle);
  const session = { token, userId: account.id, hasProfile: true };
  await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  await AsyncStorage.setItem(`synced-locale:${account.id}`, account.locale);
  await launchApp(path);
}

/** Kills the app and starts it again on the same device. */
export async function restartApp(path = '/') {
  await screen.unmountAsync();
  await launchApp(path);
}
