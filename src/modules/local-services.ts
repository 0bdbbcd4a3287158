import { openSettings } from 'expo-linking';

import type { AppServices } from '@/shared/services/types';

import { ConfettiView } from './confetti-view';
import { keychainStorage } from './keychain-storage';
import { network } from './network';
import { camera } from './photos/camera';
import { createPhotoConverter } from './photos/photo-converter';
import { getFileSize, photoFiles } from './photos/photo-files';
import { photoLibrary } from './photos/photo-library';

/** The services that need no provider account, and no native module that Expo Go lacks. */
export const localServices = {
  secureStorage: keychainStorage,
  network,
  camera,
  photoLibrary,
  photoConverter: createPhotoConverter(getFileSize),
  photoFiles,
  openSystemSettings: openSettings,
  ConfettiView,
} satisfies Partial<AppServices>;
