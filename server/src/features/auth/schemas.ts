import validator from 'validator';
import { z } from 'zod';
import { countCodePoints, createTextSchema } from '../../infrastructure/http/validation.js';
import { localeSchema } from '../../locales/locale.js';
import { accountSchema } from '../users/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
const WEAK_PASSWORD_MESSAGE = `Must have at least ${MIN_PASSWORD_LENGTH} characters, an uppercase letter, a lowercase letter, a digit and no whitespace`;

function isStrongPassword(password: string) {
  return (
    countCodePoints(password) >= MIN_PASSWORD_LENGTH &&
    [/\p{Lu}/u, /\p{Ll}/u, /\p{Nd}/u].every((pattern) => pattern.test(password)) &&
    !/\s/.test(password)
  );
}

export const emailSchema = createTextSchema(
  { maxLength: 254 },
  z.string().trim().toLowerCase(),
).refine((email) => validator.isEmail(email), 'Must be an email address');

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

export const sessionSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'Session' });
