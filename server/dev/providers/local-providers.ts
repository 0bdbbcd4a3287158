import { randomBytes } from 'node:crypto';
import { createAppleTokenClient } from '../../src/infrastructure/identity/apple-token-client.js';
import { createIdentityVerifier } from '../../src/infrastructure/identity/identity-verifier.js';
import { createTokenCipher } from '../../src/infrastructure/identity/token-cipher.js';
import type { MailMessage } from '../../src/infrastructure/mail/mail-sender.js';
import { createSmtpMailSender } from '../../src/infrastructure/mail/smtp-mail-sender.js';
import type { Providers } from '../../src/providers.js';
import { startAppleTokenMock } from './apple-token-mock.js';
import { createFakePushSender } from './fake-push-sender.js';
import { createLocalIssuer } from './local-issuer.js';
import { startSmtpSink } from './smtp-sink.js';

export type LocalProviders = Awaited<ReturnType<typeof startLocalProviders>>;

// RSA key generation is slow, so a process has one issuer.
const issuer = await createLocalIssuer();

/** Points the real mail and sign-in clients at loopback servers, and records pushes. */
export async function startLocalProviders(onMail?: (message: MailMessage) => void) {
  const [smtpSink, appleMock] = await Promise.all([startSmtpSink(onMail), startAppleTokenMock()]);
  const pushSender = createFakePushSender();
  const providers: Providers = {
    mailSender: createSmtpMailSender({ url: smtpSink.url, from: 'Fornada <codes@example.com>' }),
    identityVerifier: createIdentityVerifier(issuer.verifierOptions),
    apple: {
      tokenClient: createAppleTokenClient(appleMock.clientOptions),
      tokenCipher: createTokenCipher(randomBytes(32).toString('base64')),
    },
    pushSender,
  };
  const stop = () => Promise.all([smtpSink.stop(), appleMock.stop()]);
  return { providers, smtpSink, issuer, appleMock, pushSender, stop };
}
