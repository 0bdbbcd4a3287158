import { domainToUnicode } from 'node:url';
import validator from 'validator';
import { z } from 'zod';
import { countCodePoints, createTextSchema } from '../../infrastructure/http/validation.js';
import { localeSchema } from '../../locales/locale.js';
import { accountSchema } from '../users/schemas.js';
import { CODE_LENGTH } from './email-codes.js';

const MIN_PASSWORD_LENGTH = 8;
const WEAK_PASSWORD_MESSAGE = `Must have at least ${MIN_PASSWORD_LENGTH} characters, an uppercase letter, a lowercase letter, a digit and no whitespace`;

function isStrongPassword(password: string) {
  return (
    countCodePoints(password) >= MIN_PASSWORD_LENGTH &&
    [/\p{Lu}/u, /\p{Ll}/u, /\p{Nd}/u].every((pattern) => pattern.test(password)) &&
    !/\s/.test(password)
  );
}

/** A pasted address can carry zero-width and direction marks, which no mailbox has. */
function removeInvisibleCharacters(email: string) {
  return email.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

/** Applies the IDNA mapping that mail delivery applies, under which `gmaⓘl.com` is `gmail.com`. */
function normalizeDomain(email: string) {
  return email.replace(/(?<=@)[^@/?#\\]+$/, (domain) => domainToUnicode(domain));
}

/** Refuses a quoted local part, which can spell one mailbox in many ways and hold line breaks. */
function isUnquotedEmail(email: string) {
  return validator.isEmail(email, { blacklisted_chars: '"' });
}

export const emailSchema = createTextSchema(
  { maxLength: 254 },
  z.string().overwrite(removeInvisibleCharacters).trim().toLowerCase().overwrite(normalizeDomain),
).refine(isUnquotedEmail, 'Must be an email address');

const passwordSchema = createTextSchema({ maxLength: 128 }, z.string());

export const emailAuthRequestSchema = z
  .object({
    authMode: z.enum(['signUp', 'signIn']),
    email: emailSchema,
    password: passwordSchema,
    locale: localeSchema.optional(),
  })
  .refine(({ authMode, password }) => authMode === 'signIn' || isStrongPassword(password), {
    path: ['password'],
    error: WEAK_PASSWORD_MESSAGE,
  })
  .meta({ id: 'EmailAuthRequest' });

const identityTokenSchema = z.string().min(1).max(8192);

export const appleAuthRequestSchema = z
  .object({
    identityToken: identityTokenSchema,
    authorizationCode: z.string().min(1).max(1024),
    nonce: z.string().min(1).max(1024).describe('The value whose SHA-256 was given to Apple'),
    locale: localeSchema.optional(),
  })
  .meta({ id: 'AppleAuthRequest' });

export const googleAuthRequestSchema = z
  .object({ identityToken: identityTokenSchema, locale: localeSchema.optional() })
  .meta({ id: 'GoogleAuthRequest' });

/** Accepts a code as it is pasted: with spaces, hyphens, surrounding words or full-width digits. */
const codeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\D/g, ''))
  .length(CODE_LENGTH, `Must have ${CODE_LENGTH} digits`);

export const verificationRequestSchema = z
  .object({ code: codeSchema })
  .meta({ id: 'VerificationRequest' });

export const passwordResetCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetCodeRequest' });

export const passwordResetRequestSchema = z
  .object({
    email: emailSchema,
    code: codeSchema,
    password: passwordSchema
      .refine(isStrongPassword, WEAK_PASSWORD_MESSAGE)
      .meta({ ...passwordSchema.meta(), minLength: MIN_PASSWORD_LENGTH }),
  })
  .meta({ id: 'PasswordResetRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'Session' });

export type AppleAuthRequest = z.output<typeof appleAuthRequestSchema>;
export type GoogleAuthRequest = z.output<typeof googleAuthRequestSchema>;
export type PasswordResetRequest = z.output<typeof passwordResetRequestSchema>;
