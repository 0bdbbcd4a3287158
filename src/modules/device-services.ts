import type { AppServices } from '@/shared/services/types';

import { readBuildSettings } from './build-settings';
import { startCrashReporter } from './crash-reporter';
import { createIdentityService } from './identity';
import { localServices } from './local-services';
import { createPushService } from './push/push-service';

/** Starts crash reporting and the push listeners, so call it once, at launch. */
export function createDeviceServices(): AppServices {
  const settings = readBuildSettings();
  return {
    apiBaseUrl: settings.apiBaseUrl,
    release: settings.release,
    crashReporter: startCrashReporter(settings),
    identity: createIdentityService(settings),
    push: createPushService(),
    ...localServices,
  };
}
