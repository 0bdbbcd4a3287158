import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { parseConfig, requiredString, splitList } from './config.js';

function isPrivateKey(pem: string) {
  try {
    createPrivateKey(pem);
    return true;
  } catch {
    return false;
  }
}

// Google's key files and most secret stores write a line break as \n.
const privateKeySchema = requiredString
  .transform((pem) => pem.replaceAll('\\n', '\n'))
  .refine(isPrivateKey, 'must be the content of a PEM private key');

const mailSchema = z.object({
  SMTP_URL: requiredString.refine(
    (url) => URL.canParse(url) && /^smtps?:\/\/./.test(url),
    'must be an smtp:// or smtps:// URL, with its password percent-encoded',
  ),
  MAIL_FROM: requiredString.includes('@', { error: 'must contain an email address' }),
});

const appleSchema = z.object({
  APPLE_TEAM_ID: requiredString,
  APPLE_BUNDLE_ID: requiredString,
  APPLE_KEY_ID: requiredString,
  APPLE_PRIVATE_KEY: privateKeySchema,
  APPLE_TOKEN_ENCRYPTION_KEY: requiredString.refine(
    (key) => Buffer.from(key, 'base64').length === 32,
    'must be 32 bytes in base64',
  ),
});

const googleSchema = z.object({ GOOGLE_CLIENT_IDS: requiredString.transform(splitList) });

const apnsSchema = z.object({
  APNS_TEAM_ID: requiredString,
  APNS_BUNDLE_ID: requiredString,
  APNS_KEY_ID: requiredString,
  APNS_PRIVATE_KEY: privateKeySchema,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

const fcmSchema = z.object({
  FCM_PROJECT_ID: requiredString,
  FCM_CLIENT_EMAIL: requiredString,
  FCM_PRIVATE_KEY: privateKeySchema,
});

/** Setting one variable of a group makes the others required. */
function parseOptionalGroup<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  environment: NodeJS.ProcessEnv,
) {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseConfig(schema, environment) : undefined;
}

export function parseProviderConfig(environment: NodeJS.ProcessEnv) {
  return {
    mail: parseConfig(mailSchema, environment),
    apple: parseOptionalGroup(appleSchema, environment),
    google: parseOptionalGroup(googleSchema, environment),
    apns: parseOptionalGroup(apnsSchema, environment),
    fcm: parseOptionalGroup(fcmSchema, environment),
  };
}

export type ProviderConfig = ReturnType<typeof parseProviderConfig>;
