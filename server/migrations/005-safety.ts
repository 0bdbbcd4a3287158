import type { Kysely } from 'kysely';
import { createTable, SHA256_HEX, UUID } from './create-table.js';

export async function up(database: Kysely<unknown>) {
  await createTable(
    database,
    'blocks',
    `blockerId ${UUID} NOT NULL,
     blockedId ${UUID} NOT NULL,
     createdAt DATETIME(3) NOT NULL,
     PRIMARY KEY (blockerId, blockedId),
     KEY by_blocked (blockedId, blockerId),
     FOREIGN KEY (blockerId) REFERENCES users (id),
     FOREIGN KEY (blockedId) REFERENCES users (id)`,
  );

  // openMarker is NULL once a report is resolved, so one_open constrains open reports only.
  await createTable(
    database,
    'reports',
    `id ${UUID} NOT NULL PRIMARY KEY,
     reporterId ${UUID} NOT NULL,
     targetType ENUM('submission', 'comment', 'user') NOT NULL,
     targetId ${UUID} NOT NULL,
     targetUserId ${UUID} NOT NULL,
     reportedText TEXT NOT NULL,
     reason ENUM('notHomemade', 'offensive', 'spam', 'notPizza', 'other') NOT NULL,
     note VARCHAR(300),
     status ENUM('open', 'actioned', 'dismissed') NOT NULL DEFAULT 'open',
     openMarker BOOLEAN AS (IF(status = 'open', TRUE, NULL)) STORED,
     createdAt DATETIME(3) NOT NULL,
     UNIQUE KEY one_open (reporterId, targetType, targetId, openMarker),
     KEY by_target (targetType, targetId),
     KEY by_status (status, createdAt),
     FOREIGN KEY (reporterId) REFERENCES users (id),
     FOREIGN KEY (targetUserId) REFERENCES users (id)`,
  );

  await createTable(
    database,
    'moderators',
    `id ${UUID} NOT NULL PRIMARY KEY,
     email VARCHAR(254) NOT NULL UNIQUE,
     passwordHash VARCHAR(255),
     createdAt DATETIME(3) NOT NULL`,
  );

  await createTable(
    database,
    'moderator_sessions',
    `tokenHash ${SHA256_HEX} NOT NULL PRIMARY KEY,
     moderatorId ${UUID} NOT NULL,
     expiresAt DATETIME(3) NOT NULL,
     FOREIGN KEY (moderatorId) REFERENCES moderators (id)`,
  );

  await createTable(
    database,
    'audit_events',
    `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
     moderatorId ${UUID} NOT NULL,
     action VARCHAR(32) NOT NULL,
     targetType ENUM('submission', 'comment', 'user', 'challenge') NOT NULL,
     targetId ${UUID} NOT NULL,
     targetUserId ${UUID},
     detail TEXT,
     createdAt DATETIME(3) NOT NULL,
     KEY by_user (targetUserId, id),
     FOREIGN KEY (moderatorId) REFERENCES moderators (id)`,
  );
}
