import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { runTransaction, type Database } from '../../infrastructure/database/database.js';
import { createFieldError, createNotFoundError } from '../../infrastructure/http/api-error.js';
import type { Services } from '../../services.js';
import type { ReportCreate, ReportTarget } from './schemas.js';
import { lockActiveUser, lockUser } from './user-locks.js';

/** Ignores blocks, so that blocking a user is no way to escape their report. */
function findReportableTarget(database: Database, { targetType, targetId }: ReportTarget) {
  switch (targetType) {
    case 'submission':
      return database
        .selectFrom('submissions')
        .select(['userId', sql<string>`CONCAT_WS('\n', ingredients, description)`.as('text')])
        .where('id', '=', targetId)
        .where('hidden', '=', false)
        .executeTakeFirst();
    case 'comment':
      return database
        .selectFrom('comments')
        .select(['authorId as userId', 'body as text'])
        .where('id', '=', targetId)
        .where('hidden', '=', false)
        .executeTakeFirst();
    case 'user':
      return database
        .selectFrom('users')
        .select(['id as userId', sql<string>`CONCAT('@', handle)`.as('text')])
        .where('id', '=', targetId)
        .where('handle', 'is not', null)
        .executeTakeFirst();
  }
}

/**
 * Updates the reporter's open report on the same target, if there is one. That report keeps its
 * first copy of the text, and its note unless `report` has one.
 */
export async function createReport(
  { database, clock }: Services,
  reporterId: string,
  report: ReportCreate,
) {
  const target = await findReportableTarget(database, report);
  if (!target) throw createNotFoundError('Report target', report.targetId);
  if (target.userId === reporterId) {
    throw createFieldError('validation_failed', 'targetId', 'Must not belong to the reporter');
  }

  await runTransaction(database, async (transaction) => {
    await lockActiveUser(transaction, reporterId);
    await lockUser(transaction, target.userId, 'shared');
    await transaction
      .insertInto('reports')
      .values({
        ...report,
        id: randomUUID(),
        reporterId,
        targetUserId: target.userId,
        reportedText: target.text,
        note: report.note || null,
        createdAt: clock.now(),
      })
      .onDuplicateKeyUpdate({ reason: report.reason, note: report.note || undefined })
      .execute();
  });
}

/** Returns the number of reports that were open. */
export async function resolveReports(
  database: Database,
  { targetType, targetId }: ReportTarget,
  status: 'actioned' | 'dismissed',
) {
  const { numUpdatedRows } = await database
    .updateTable('reports')
    .set({ status })
    .where((eb) => eb.and({ targetType, targetId, status: 'open' }))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
