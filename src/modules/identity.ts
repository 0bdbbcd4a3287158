import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type {
  AppleCredential,
  GoogleCredential,
  IdentityProvider,
  IdentityService,
} from '@/shared/services/types';

import { AppleButton } from './apple-button';
import type { BuildSettings } from './build-settings';

async function signInWithApple(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      // Apple copies this value into the token; the server hashes the raw nonce and compares.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function signInWithGoogle(): Promise<GoogleCredential | null> {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // The token is needed once. While signed in, Android would reuse this account without asking.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken; check GOOGLE_WEB_CLIENT_ID');
  }
  return { identityToken: response.data.idToken };
}

export function createIdentityService(settings: BuildSettings): IdentityService {
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = settings;
  const isIos = Platform.OS === 'ios';
  const hasGoogle = Boolean(isIos ? webClientId && iosClientId : webClientId);

  const availableProviders: IdentityProvider[] = isIos ? ['apple'] : [];
  if (hasGoogle) {
    GoogleSignin.configure({ webClientId, iosClientId });
    availableProviders.push('google');
  }

  return { availableProviders, AppleButton, signInWithApple, signInWithGoogle };
}
