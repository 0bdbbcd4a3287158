import {
  createAppleTokenClient,
  type AppleTokenClient,
} from './infrastructure/identity/apple-token-client.js';
import {
  createIdentityVerifier,
  createRemoteKeySets,
  type IdentityVerifier,
} from './infrastructure/identity/identity-verifier.js';
import { createTokenCipher, type TokenCipher } from './infrastructure/identity/token-cipher.js';
import type { Logger } from './infrastructure/logger.js';
import type { MailSender } from './infrastructure/mail/mail-sender.js';
import { createSmtpMailSender } from './infrastructure/mail/smtp-mail-sender.js';
import { createApnsSender } from './infrastructure/push/apns-sender.js';
import { createFcmSender } from './infrastructure/push/fcm-sender.js';
import { createPushDispatcher } from './infrastructure/push/push-dispatcher.js';
import type { PushSender } from './infrastructure/push/push-sender.js';
import type { ProviderConfig } from './provider-config.js';

/** The clients of outside services. */
export type Providers = {
  mailSender: MailSender;
  identityVerifier: IdentityVerifier;
  /** Undefined when Sign in with Apple is not configured. */
  apple: { tokenClient: AppleTokenClient; tokenCipher: TokenCipher } | undefined;
  pushSender: PushSender;
};

function createPushSender({ apns, fcm }: ProviderConfig, logger: Logger) {
  const ios =
    apns &&
    createApnsSender({
      teamId: apns.APNS_TEAM_ID,
      bundleId: apns.APNS_BUNDLE_ID,
      keyId: apns.APNS_KEY_ID,
      privateKey: apns.APNS_PRIVATE_KEY,
      environment: apns.APNS_ENVIRONMENT,
    });
  const android =
    fcm &&
    createFcmSender({
      projectId: fcm.FCM_PROJECT_ID,
      clientEmail: fcm.FCM_CLIENT_EMAIL,
      privateKey: fcm.FCM_PRIVATE_KEY,
    });
  if (!ios || !android) {
    const configured = { apns: Boolean(ios), fcm: Boolean(android) };
    logger.warn({ configured }, 'Pushes are dropped for each platform that is not configured');
  }
  return createPushDispatcher({ ios, android });
}

export function createProviders(config: ProviderConfig, logger: Logger): Providers {
  const { mail, apple, google } = config;
  return {
    mailSender: createSmtpMailSender({ url: mail.SMTP_URL, from: mail.MAIL_FROM }),
    identityVerifier: createIdentityVerifier({
      keySets: createRemoteKeySets(),
      appleBundleId: apple?.APPLE_BUNDLE_ID,
      googleClientIds: google?.GOOGLE_CLIENT_IDS ?? [],
    }),
    apple: apple && {
      tokenClient: createAppleTokenClient({
        teamId: apple.APPLE_TEAM_ID,
        bundleId: apple.APPLE_BUNDLE_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: apple.APPLE_PRIVATE_KEY,
      }),
      tokenCipher: createTokenCipher(apple.APPLE_TOKEN_ENCRYPTION_KEY),
    },
    pushSender: createPushSender(config, logger),
  };
}
