import type { Kysely } from 'kysely';
import { createTable, PHOTO_KEY, UUID } from './create-table.js';

export async function up(database: Kysely<unknown>) {
  await createTable(
    database,
    'challenges',
    `id ${UUID} NOT NULL PRIMARY KEY,
     weekNumber INT NOT NULL,
     status ENUM('scheduled', 'open', 'closed', 'resulted') NOT NULL,
     opensAt DATETIME(3) NOT NULL,
     closesAt DATETIME(3) NOT NULL,
     themeCode VARCHAR(32) NOT NULL,
     customTitle VARCHAR(80),
     customTheme VARCHAR(200),
     submissionCount INT NOT NULL DEFAULT 0,
     lastSequenceNumber INT NOT NULL DEFAULT 0,
     UNIQUE KEY by_week (weekNumber),
     KEY by_status (status, weekNumber)`,
  );

  // The primary key stores the rows in feed order, so a feed page is one sequential read.
  await createTable(
    database,
    'submissions',
    `id ${UUID} NOT NULL,
     challengeId ${UUID} NOT NULL,
     userId ${UUID} NOT NULL,
     sequenceNumber INT NOT NULL,
     shuffleKey INT UNSIGNED NOT NULL,
     photosJson VARCHAR(1000) NOT NULL,
     ingredients VARCHAR(500) NOT NULL,
     ovenType ENUM('homeOven', 'pizzaOven', 'woodFired', 'grill', 'other') NOT NULL,
     description VARCHAR(1000),
     voteCount INT NOT NULL DEFAULT 0,
     commentCount INT NOT NULL DEFAULT 0,
     finalRank INT,
     hidden BOOLEAN NOT NULL DEFAULT FALSE,
     createdAt DATETIME(3) NOT NULL,
     PRIMARY KEY (challengeId, shuffleKey),
     UNIQUE KEY by_id (id),
     UNIQUE KEY by_user (userId, challengeId),
     KEY by_sequence (challengeId, sequenceNumber),
     KEY by_ranking (challengeId, hidden, voteCount DESC, createdAt, id),
     KEY by_hidden (hidden),
     FOREIGN KEY (challengeId) REFERENCES challenges (id),
     FOREIGN KEY (userId) REFERENCES users (id)`,
  );

  await createTable(
    database,
    'photos',
    `\`key\` ${PHOTO_KEY} NOT NULL PRIMARY KEY,
     ownerId ${UUID} NOT NULL,
     width INT NOT NULL,
     height INT NOT NULL,
     thumbhash VARCHAR(64) NOT NULL,
     isAttached BOOLEAN NOT NULL DEFAULT FALSE,
     submissionId ${UUID},
     createdAt DATETIME(3) NOT NULL,
     FOREIGN KEY (ownerId) REFERENCES users (id),
     FOREIGN KEY (submissionId) REFERENCES submissions (id)`,
  );

  // Stored by voter, so the hasVoted lookups of a feed page all read the same index page.
  await createTable(
    database,
    'votes',
    `submissionId ${UUID} NOT NULL,
     voterId ${UUID} NOT NULL,
     isFromNewAccount BOOLEAN NOT NULL,
     createdAt DATETIME(3) NOT NULL,
     PRIMARY KEY (voterId, submissionId),
     KEY by_submission (submissionId, isFromNewAccount, createdAt),
     FOREIGN KEY (submissionId) REFERENCES submissions (id) ON DELETE CASCADE,
     FOREIGN KEY (voterId) REFERENCES users (id)`,
  );

  await createTable(
    database,
    'point_events',
    `userId ${UUID} NOT NULL,
     challengeId ${UUID} NOT NULL,
     reason ENUM('submission', 'place1', 'place2', 'place3') NOT NULL,
     points INT NOT NULL,
     createdAt DATETIME(3) NOT NULL,
     PRIMARY KEY (userId, challengeId, reason),
     KEY by_challenge (challengeId, reason),
     FOREIGN KEY (userId) REFERENCES users (id),
     FOREIGN KEY (challengeId) REFERENCES challenges (id)`,
  );

  await createTable(
    database,
    'user_badges',
    `id ${UUID} NOT NULL PRIMARY KEY,
     userId ${UUID} NOT NULL,
     badgeCode VARCHAR(32) NOT NULL,
     scope ${UUID} NOT NULL,
     challengeId ${UUID} NOT NULL,
     awardedAt DATETIME(3) NOT NULL,
     acknowledgedAt DATETIME(3),
     UNIQUE KEY by_user (userId, badgeCode, scope),
     KEY by_challenge (challengeId, badgeCode),
     FOREIGN KEY (userId) REFERENCES users (id),
     FOREIGN KEY (challengeId) REFERENCES challenges (id)`,
  );
}
