import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createPushEvents } from '@/modules/push/push-events';
import type {
  AppServices,
  ConfettiViewProps,
  IdentityProvider,
  PermissionStatus,
  PhotoFiles,
  PushData,
  PushRegistration,
  ViewfinderProps,
} from '@/shared/services/types';

import { FakeAppleButton } from '../../dev/services/fake-apple-button';
import { createFakePermission, createMemoryStatusStore } from '../../dev/services/fake-permission';

export const CAMERA_PHOTO_URI = 'file:///cache/camera.jpg';
export const PUSH_TOKEN = { token: 'fake-push-token', platform: 'ios' } as const;

function Viewfinder({ ref, style, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: CAMERA_PHOTO_URI }) }));
  useEffect(() => onReady?.(), [onReady]);
  return <View testID="viewfinder" style={style} />;
}

function ConfettiView({ style }: ConfettiViewProps) {
  return <View testID="confetti" style={style} />;
}

/** `savedPhotos` maps a relative path to the URI that it was copied from. */
function createMemoryPhotoFiles(savedPhotos: Map<string, string>): PhotoFiles {
  let savedCount = 0;
  return {
    async savePhoto(userId, uri) {
      savedCount += 1;
      const path = `${userId}/${savedCount}.jpg`;
      savedPhotos.set(path, uri);
      return path;
    },
    resolveUri: (path) => `file:///documents/${path}`,
    hasPhoto: async (path) => savedPhotos.has(path),
    deletePhoto: async (path) => void savedPhotos.delete(path),
    async deleteUserPhotos(userId) {
      for (const path of savedPhotos.keys()) {
        if (path.startsWith(`${userId}/`)) savedPhotos.delete(path);
      }
    },
    async createUploadBody(uri) {
      const body = new FormData();
      body.append('photo', new Blob([uri], { type: 'image/jpeg' }), 'photo.jpg');
      return body;
    },
  };
}

/**
 * In-memory services, with `controls` that play the device and its user. Render a second time
 * with the same object to simulate a restart. Wrap a control that notifies the app in `act`.
 */
export function createFakeServices(apiBaseUrl: string) {
  const secureItems = new Map<string, string>();
  const savedPhotos = new Map<string, string>();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const undecodableUris = new Set<string>();
  const pushEvents = createPushEvents();
  const permissions = {
    camera: createMemoryStatusStore('granted'),
    library: createMemoryStatusStore('granted'),
    push: createMemoryStatusStore('granted'),
  };
  let isConnected = true;
  let pickedUris = ['file:///library/pizza.jpg'];
  let signInOutcome: 'success' | 'cancel' | 'failure' = 'success';
  let pushRegistration: PushRegistration | undefined;

  async function finishSignIn<Credential>(credential: Credential) {
    if (signInOutcome === 'failure') throw new Error('The identity provider failed');
    return signInOutcome === 'cancel' ? null : credential;
  }

  const services = {
    apiBaseUrl,
    release: 'test',
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isConnected);
        return () => void networkListeners.delete(listener);
      },
    },
    crashReporter: { reportError: jest.fn() },
    identity: {
      availableProviders: ['apple', 'google'] as IdentityProvider[],
      AppleButton: FakeAppleButton,
      signInWithApple: () =>
        finishSignIn({ identityToken: 'apple-token', authorizationCode: 'code', nonce: 'nonce' }),
      signInWithGoogle: () => finishSignIn({ identityToken: 'google-token' }),
    },
    push: {
      ...createFakePermission(permissions.push),
      onReceive: pushEvents.onReceive,
      onOpen: pushEvents.onOpen,
      async register(registration) {
        pushRegistration = registration;
        registration.onToken(PUSH_TOKEN);
      },
      async unregister() {
        pushRegistration = undefined;
      },
    },
    camera: { ...createFakePermission(permissions.camera), Viewfinder },
    photoLibrary: {
      getPermission: async () => permissions.library.get(),
      pickPhotos: async (maxCount) =>
        permissions.library.get() === 'denied'
          ? { status: 'denied' }
          : { status: 'picked', photos: pickedUris.slice(0, maxCount).map((uri) => ({ uri })) },
    },
    photoConverter: {
      async convertPhoto({ uri }) {
        if (undecodableUris.has(uri)) throw new Error(`Cannot decode ${uri}`);
        return { uri: `${uri}.converted.jpg`, width: 2048, height: 1536 };
      },
    },
    photoFiles: createMemoryPhotoFiles(savedPhotos),
    openSystemSettings: jest.fn(async () => undefined),
    ConfettiView,
  } satisfies AppServices;

  const controls = {
    secureItems,
    savedPhotos,
    setConnected(value: boolean) {
      isConnected = value;
      networkListeners.forEach((listener) => listener(value));
    },
    setPermission(name: keyof typeof permissions, status: PermissionStatus) {
      permissions[name].set(status);
    },
    /** Sets what the picker returns from now on. An empty list cancels it. */
    setPickedPhotos(uris: string[]) {
      pickedUris = uris;
    },
    failConversion: (uri: string) => void undecodableUris.add(uri),
    setSignInOutcome(outcome: typeof signInOutcome) {
      signInOutcome = outcome;
    },
    getPushRegistration: () => pushRegistration,
    receivePush: pushEvents.emitReceive,
    /** Before the first render, this is a cold start. Equal arguments are one tap, repeated. */
    openPush: (data: PushData, deliveredAt = 0) => pushEvents.emitOpen(data, deliveredAt),
  };

  return { ...services, controls };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
