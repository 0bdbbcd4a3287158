import type { Generated } from 'kysely';
import type { Locale } from '../../../locales/locale.js';

export const AUTH_PROVIDERS = ['apple', 'google', 'email'] as const;

export type CodePurpose = 'verification' | 'passwordReset';

export type AccountTables = {
  users: {
    id: string;
    authProvider: (typeof AUTH_PROVIDERS)[number];
    /** The provider's subject, or the canonical mailbox of an email account. Null once deleted. */
    authSubject: string | null;
    email: string | null;
    emailVerifiedAt: Date | null;
    passwordHash: string | null;
    encryptedAppleRefreshToken: string | null;
    /** Null before profile setup and after deletion. */
    handle: string | null;
    avatarKey: string | null;
    locale: Locale;
    /** The sum of the user's point_events. */
    totalPoints: Generated<number>;
    createdAt: Date;
    suspendedAt: Date | null;
    /** A deleted user's row stays, anonymised, so that finished challenges keep their ranks. */
    deletedAt: Date | null;
  };
  sessions: { tokenHash: string; userId: string; createdAt: Date; expiresAt: Date };
  email_codes: {
    id: Generated<number>;
    userId: string;
    purpose: CodePurpose;
    /** Null until the first attempt to mail the code. */
    codeHash: string | null;
    failedAttemptCount: Generated<number>;
    createdAt: Date;
    expiresAt: Date;
    /** Set when the code is redeemed or replaced. */
    consumedAt: Date | null;
  };
};
