import type { InferResult } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { toPage } from '../../infrastructure/http/pagination.js';
import { isContentVisible } from '../safety/visibility.js';
import { getSubmissionReference } from '../submissions/submissions.js';
import type { Comment } from './schemas.js';

const PAGE_SIZE = 30;

export function selectComments(database: Database, submissionId: string) {
  return database
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select(['handle', 'avatarKey'])
    .where('submissionId', '=', submissionId);
}

export function toComment(row: InferResult<ReturnType<typeof selectComments>>[number]): Comment {
  return {
    id: row.id,
    submissionId: row.submissionId,
    author: { id: row.authorId, handle: row.handle, avatarKey: row.avatarKey },
    body: row.body,
    createdAt: row.createdAt.toISOString(),
  };
}

/** The first page holds the latest comments. Each page is ordered oldest first. */
export async function listComments(
  database: Database,
  viewerId: string,
  submissionId: string,
  beforeSequenceNumber: number | undefined,
) {
  await getSubmissionReference(database, viewerId, submissionId);
  let query = selectComments(database, submissionId)
    .where(isContentVisible(viewerId, 'comments'))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1);
  if (beforeSequenceNumber !== undefined) {
    query = query.where('sequenceNumber', '<', beforeSequenceNumber);
  }

  const page = toPage(await query.execute(), PAGE_SIZE, (row) => row.sequenceNumber, toComment);
  return { ...page, items: page.items.toReversed() };
}
