import Constants from 'expo-constants';

import { localServices } from '@/modules/local-services';
import type { AppServices } from '@/shared/services/types';

import { getDevServerUrl } from './dev-server';
import { createFakeIdentity } from './fake-identity';
import { createFakePermission } from './fake-permission';
import { createFakePush } from './fake-push';
import { loggingCrashReporter } from './logging-crash-reporter';

/** The real device, with fakes only for the services that need a provider account. */
export function createPhoneServices(): AppServices {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const apiBaseUrl = getDevServerUrl(metroUrl.hostname);
  return {
    ...localServices,
    apiBaseUrl,
    release: 'development',
    crashReporter: loggingCrashReporter,
    identity: createFakeIdentity(apiBaseUrl),
    push: createFakePush(apiBaseUrl, createFakePermission()).service,
  };
}
