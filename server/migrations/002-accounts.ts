import type { Kysely } from 'kysely';
import { createTable, PHOTO_KEY, SHA256_HEX, UUID } from './create-table.js';

export async function up(database: Kysely<unknown>) {
  await createTable(
    database,
    'users',
    `id ${UUID} NOT NULL PRIMARY KEY,
     authProvider ENUM('apple', 'google', 'email') NOT NULL,
     authSubject VARCHAR(255),
     email VARCHAR(254),
     emailVerifiedAt DATETIME(3),
     passwordHash VARCHAR(255),
     encryptedAppleRefreshToken TEXT,
     handle VARCHAR(20),
     avatarKey ${PHOTO_KEY},
     locale VARCHAR(8) NOT NULL,
     totalPoints INT NOT NULL DEFAULT 0,
     createdAt DATETIME(3) NOT NULL,
     suspendedAt DATETIME(3),
     deletedAt DATETIME(3),
     UNIQUE KEY by_identity (authProvider, authSubject),
     UNIQUE KEY by_handle (handle),
     KEY by_creation (createdAt DESC, id)`,
  );

  await createTable(
    database,
    'sessions',
    `tokenHash ${SHA256_HEX} NOT NULL PRIMARY KEY,
     userId ${UUID} NOT NULL,
     createdAt DATETIME(3) NOT NULL,
     expiresAt DATETIME(3) NOT NULL,
     KEY by_expiry (expiresAt),
     FOREIGN KEY (userId) REFERENCES users (id)`,
  );

  await createTable(
    database,
    'email_codes',
    `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
     userId ${UUID} NOT NULL,
     purpose ENUM('verification', 'passwordReset') NOT NULL,
     codeHash VARCHAR(255),
     failedAttemptCount INT NOT NULL DEFAULT 0,
     createdAt DATETIME(3) NOT NULL,
     expiresAt DATETIME(3) NOT NULL,
     consumedAt DATETIME(3),
     KEY by_user (userId, createdAt),
     FOREIGN KEY (userId) REFERENCES users (id)`,
  );
}
