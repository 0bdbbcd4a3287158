import type { ReportTarget } from '../../features/safety/schemas.js';
import type { Database } from '../../infrastructure/database/database.js';
import { selectComments, selectSubmissions, USER_COLUMNS } from './content.js';
import { readPage } from './paging.js';

type QueueFilter = Partial<ReportTarget & { targetUserId: string }>;

function selectOpenReports(database: Database) {
  return database.selectFrom('reports').where('status', '=', 'open');
}

function selectTargets(database: Database, filter: QueueFilter) {
  const targets = selectOpenReports(database)
    .where((eb) => eb.and(filter))
    .select(['targetType', 'targetId', 'targetUserId'])
    .select((eb) => [
      eb.fn.countAll<number>().as('reportCount'),
      eb.fn.min('createdAt').as('firstReportedAt'),
    ])
    .groupBy(['targetType', 'targetId', 'targetUserId']);
  return database
    .selectFrom(targets.as('targets'))
    .innerJoin('users', 'users.id', 'targets.targetUserId')
    .select(['targetType', 'targetId', ...USER_COLUMNS])
    .orderBy('reportCount', 'desc')
    .orderBy('firstReportedAt')
    .orderBy('targetId');
}

function listReports(database: Database, targetIds: string[]) {
  return selectOpenReports(database)
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .select(['targetId', 'reason', 'note', 'reportedText', 'reports.createdAt', ...USER_COLUMNS])
    .where('targetId', 'in', targetIds)
    .orderBy('reports.createdAt')
    .execute();
}

/** One row per reported target: the most reported first, then the longest waiting. */
export async function readQueuePage(
  database: Database,
  pageNumber: number,
  filter: QueueFilter = {},
) {
  const page = await readPage(selectTargets(database, filter), pageNumber);
  const ids = page.rows.map((row) => row.targetId);
  if (ids.length === 0) return { ...page, rows: [] };

  const [reports, submissions, comments] = await Promise.all([
    listReports(database, ids),
    selectSubmissions(database).where('submissions.id', 'in', ids).execute(),
    selectComments(database).where('comments.id', 'in', ids).execute(),
  ]);
  const rows = page.rows.map((target) => ({
    ...target,
    reports: reports.filter((report) => report.targetId === target.targetId),
    submission: submissions.find(({ id }) => id === target.targetId),
    comment: comments.find(({ id }) => id === target.targetId),
  }));
  return { ...page, rows };
}

export type QueueItem = Awaited<ReturnType<typeof readQueuePage>>['rows'][number];
