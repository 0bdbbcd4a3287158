import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { SignInButtonProps } from '../components/brand-button';
import type { Unsubscribe } from './common-types';
import type { Camera, PhotoConverter, PhotoFiles, PhotoLibrary } from './photo-types';
import type { PushService } from './push-types';

export type * from './common-types';
export type * from './photo-types';
export type * from './push-types';

/** Keys may contain letters, digits, `.`, `-` and `_`. */
export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export type NetworkMonitor = {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

export type CrashReporter = {
  reportError: (error: unknown) => void;
};

export type IdentityProvider = 'apple' | 'google';

/** The body of `POST /auth/apple`, without the locale. */
export type AppleCredential = { identityToken: string; authorizationCode: string; nonce: string };

/** The body of `POST /auth/google`, without the locale. */
export type GoogleCredential = { identityToken: string };

/** A sign-in resolves to `null` when the user cancels it, and rejects when it fails. */
export type IdentityService = {
  availableProviders: readonly IdentityProvider[];
  /** Render it only when `availableProviders` has `apple`. */
  AppleButton: ComponentType<SignInButtonProps>;
  signInWithApple: () => Promise<AppleCredential | null>;
  signInWithGoogle: () => Promise<GoogleCredential | null>;
};

export type ConfettiViewProps = { style?: StyleProp<ViewStyle> };

/** Everything the app needs from the device. The entry point decides the implementations. */
export type AppServices = {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  release: string;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  crashReporter: CrashReporter;
  identity: IdentityService;
  push: PushService;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoConverter: PhotoConverter;
  photoFiles: PhotoFiles;
  openSystemSettings: () => Promise<void>;
  /** Plays once on mount and covers its `style` box. Ignores touches and screen readers. */
  ConfettiView: ComponentType<ConfettiViewProps>;
};
