import { createHash } from 'node:crypto';

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createIdentityService } from '@/modules/identity';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (name, text) => crypto.createHash(name).update(text).digest('hex'),
  };
});

const BOTH_CLIENT_IDS = { googleWebClientId: 'web', googleIosClientId: 'ios' };
const identity = createIdentityService(BOTH_CLIENT_IDS);

const createCodedError = (code) => Object.assign(new Error(code), { code });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', BOTH_CLIENT_IDS, ['apple', 'google']],
  ['ios', { googleWebClientId: 'web' }, ['apple']],
  ['android', { googleWebClientId: 'web' }, ['google']],
  ['android', {}, []],
])('%s with %j offers %j', (platform, settings, expectedProviders) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createIdentityService(settings).availableProviders).toEqual(expectedProviders);
});

describe('Apple', () => {
  beforeEach(() => {
    signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
  });

  test('receives the SHA-256 of the nonce that the server receives', async () => {
    const { nonce } = await identity.signInWithApple();
    expect(signInAsync.mock.lastCall[0].nonce).toBe(
      createHash('sha256').update(nonce).digest('hex'),
    );
  });

  test('each sign-in has its own nonce', async () => {
    const first = await identity.signInWithApple();
    const second = await identity.signInWithApple();
    expect(second.nonce).not.toBe(first.nonce);
  });

  test('cancelling is not an error', async () => {
    signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));
    expect(await identity.signInWithApple()).toBeNull();
  });

  test('any other failure rejects', async () => {
    signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_FAILED'));
    await expect(identity.signInWithApple()).rejects.toThrow('ERR_REQUEST_FAILED');
  });
});

describe('Google', () => {
  test('returns the identity token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
    expect(await identity.signInWithGoogle()).toEqual({ identityToken: 'token' });
  });

  test('signs out of the SDK, so that the next sign-in offers the account chooser', async () => {
    GoogleSignin.signOut.mockClear();
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
    await identity.signInWithGoogle();
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('cancelling is not an error', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await identity.signInWithGoogle()).toBeNull();
  });

  test('a response without a token names the setting to check', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
    await expect(identity.signInWithGoogle()).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
  });
});
