import { network } from '@/modules/network';
import { photoLibrary } from '@/modules/photos/photo-library';
import { parsePushData } from '@/modules/push/push-data';
import type { AppServices, PhotoLibrary, PushService } from '@/shared/services/types';

import { getDevServerUrl } from '../dev-server';
import { createFakeIdentity } from '../fake-identity';
import { createFakePush } from '../fake-push';
import { loggingCrashReporter } from '../logging-crash-reporter';
import { createStoredPermission, openFakeSettings } from './browser-permissions';
import { browserPhotoConverter } from './browser-photo-converter';
import { openBrowserPhotoFiles } from './browser-photo-files';
import { FakeViewfinder } from './fake-viewfinder';
import { StillConfetti } from './still-confetti';

function createBrowserPhotoLibrary(): PhotoLibrary {
  const { getPermission } = createStoredPermission('dev.libraryPermission');
  return {
    getPermission,
    pickPhotos: async (maxCount) =>
      (await getPermission()) === 'denied'
        ? { status: 'denied' }
        : photoLibrary.pickPhotos(maxCount),
  };
}

/** A `dev.pushOpen` window event, with the push's data as `detail`, is a tap on that push. */
function createBrowserPush(apiBaseUrl: string): PushService {
  const push = createFakePush(apiBaseUrl, createStoredPermission('dev.pushPermission'));
  window.addEventListener('dev.pushOpen', (event) => {
    const data = event instanceof CustomEvent && parsePushData(event.detail);
    if (data) push.openPush(data);
  });
  return push.service;
}

export async function createBrowserServices(): Promise<AppServices> {
  const apiBaseUrl = localStorage.getItem('dev.apiBaseUrl') ?? getDevServerUrl(location.hostname);
  return {
    apiBaseUrl,
    release: 'development',
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure.${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
      deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
    },
    network,
    crashReporter: loggingCrashReporter,
    identity: createFakeIdentity(apiBaseUrl, () => localStorage.getItem('dev.identitySubject')),
    push: createBrowserPush(apiBaseUrl),
    camera: { ...createStoredPermission('dev.cameraPermission'), Viewfinder: FakeViewfinder },
    photoLibrary: createBrowserPhotoLibrary(),
    photoConverter: browserPhotoConverter,
    photoFiles: await openBrowserPhotoFiles(),
    openSystemSettings: openFakeSettings,
    ConfettiView: StillConfetti,
  };
}
