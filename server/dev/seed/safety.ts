import { saveModerator } from '../../src/features/moderation/moderators.js';
import { createReport } from '../../src/features/safety/reports.js';
import type { ReportCreate } from '../../src/features/safety/schemas.js';
import type { Database } from '../../src/infrastructure/database/database.js';
import type { Services } from '../../src/services.js';
import { getSeedEmail, SEED_PASSWORD, type Handle } from './users.js';

export const MODERATOR_EMAIL = getSeedEmail('moderator');

async function getUserId(database: Database, handle: Handle) {
  const { id } = await database
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .executeTakeFirstOrThrow();
  return id;
}

async function listSeedReports(database: Database): Promise<[reporter: Handle, ReportCreate][]> {
  const submission = await database
    .selectFrom('submissions')
    .select('id')
    .where('userId', '=', await getUserId(database, 'crustpunk'))
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  const comment = await database
    .selectFrom('comments')
    .select('id')
    .where('authorId', '!=', await getUserId(database, 'noor'))
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirstOrThrow();
  const submissionTarget = { targetType: 'submission', targetId: submission.id } as const;
  const userTarget = {
    targetType: 'user',
    targetId: await getUserId(database, 'mozza_mike'),
  } as const;

  return [
    ['jonas', { ...submissionTarget, reason: 'notHomemade' }],
    [
      'marta_b',
      { ...submissionTarget, reason: 'other', note: 'I have seen this photo on a pizzeria menu.' },
    ],
    ['noor', { targetType: 'comment', targetId: comment.id, reason: 'spam' }],
    ['tomas', { ...userTarget, reason: 'other', note: 'Runs a restaurant, so not a home baker.' }],
  ];
}

export async function seedSafety(services: Services) {
  const { database, clock } = services;
  await saveModerator(database, { email: MODERATOR_EMAIL, password: SEED_PASSWORD }, clock.now());
  for (const [reporter, report] of await listSeedReports(database)) {
    await createReport(services, await getUserId(database, reporter), report);
  }
}
