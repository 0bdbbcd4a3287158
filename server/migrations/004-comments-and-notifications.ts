import type { Kysely } from 'kysely';
import { createTable, SHA256_HEX, UUID } from './create-table.js';

export async function up(database: Kysely<unknown>) {
  await createTable(
    database,
    'comments',
    `id ${UUID} NOT NULL PRIMARY KEY,
     sequenceNumber BIGINT UNSIGNED NOT NULL AUTO_INCREMENT UNIQUE,
     submissionId ${UUID} NOT NULL,
     authorId ${UUID} NOT NULL,
     body VARCHAR(300) NOT NULL,
     hidden BOOLEAN NOT NULL DEFAULT FALSE,
     createdAt DATETIME(3) NOT NULL,
     KEY by_submission (submissionId, sequenceNumber),
     KEY by_author (authorId, hidden),
     KEY by_hidden (hidden, sequenceNumber),
     FOREIGN KEY (submissionId) REFERENCES submissions (id) ON DELETE CASCADE,
     FOREIGN KEY (authorId) REFERENCES users (id)`,
  );

  // by_group allows one announcement per challenge and one unread vote group per submission.
  await createTable(
    database,
    'notifications',
    `id ${UUID} NOT NULL PRIMARY KEY,
     userId ${UUID} NOT NULL,
     type ENUM('vote', 'comment', 'challenge', 'result') NOT NULL,
     targetId ${UUID} NOT NULL,
     commentId ${UUID},
     voteCount INT NOT NULL DEFAULT 0,
     unpushedVoteCount INT NOT NULL DEFAULT 0,
     isRead BOOLEAN NOT NULL DEFAULT FALSE,
     groupMarker BOOLEAN AS (IF(type = 'comment' OR (type = 'vote' AND isRead), NULL, TRUE)) STORED,
     createdAt DATETIME(3) NOT NULL,
     pushedAt DATETIME(3),
     UNIQUE KEY by_group (userId, type, targetId, groupMarker),
     KEY by_time (userId, createdAt, id),
     KEY by_unread (userId, isRead),
     KEY by_age (createdAt),
     FOREIGN KEY (userId) REFERENCES users (id),
     FOREIGN KEY (commentId) REFERENCES comments (id) ON DELETE CASCADE`,
  );

  await createTable(
    database,
    'notification_prefs',
    `userId ${UUID} NOT NULL PRIMARY KEY,
     votes BOOLEAN NOT NULL DEFAULT TRUE,
     comments BOOLEAN NOT NULL DEFAULT TRUE,
     challenges BOOLEAN NOT NULL DEFAULT TRUE,
     results BOOLEAN NOT NULL DEFAULT TRUE,
     pushToken VARCHAR(512),
     pushPlatform ENUM('ios', 'android'),
     pushSessionTokenHash ${SHA256_HEX},
     UNIQUE KEY by_push_token (pushToken),
     FOREIGN KEY (userId) REFERENCES users (id),
     FOREIGN KEY (pushSessionTokenHash) REFERENCES sessions (tokenHash) ON DELETE SET NULL`,
  );
}
