import axios from 'axios';

import type {
  AppleCredential,
  GoogleCredential,
  IdentityProvider,
  IdentityService,
} from '@/shared/services/types';

import { FakeAppleButton } from './fake-apple-button';

/** Signs in with a token from the dev server's issuer, which the real verifier then checks. */
export function createFakeIdentity(
  apiBaseUrl: string,
  getSubject: () => string | null = () => null,
): IdentityService {
  async function requestCredential<Credential>(provider: IdentityProvider) {
    const subject = getSubject() ?? `${provider}-user`;
    const response = await axios.post<Credential>(`${apiBaseUrl}/dev/identity-tokens`, {
      provider,
      subject,
      email: `${subject}@example.com`,
    });
    return response.data;
  }

  return {
    availableProviders: ['apple', 'google'],
    AppleButton: FakeAppleButton,
    signInWithApple: () => requestCredential<AppleCredential>('apple'),
    signInWithGoogle: () => requestCredential<GoogleCredential>('google'),
  };
}
