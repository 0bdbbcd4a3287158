import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { awardSubmissionBadges } from '../badges/awards.js';
import { lockChallenge } from '../challenges/challenges.js';
import { awardResults } from '../challenges/results.js';
import { setCommentHidden } from '../comments/comment-writes.js';
import { grantPoints, withdrawPoints } from '../points/points.js';
import { resolveReports } from '../safety/reports.js';
import type { ReportTarget } from '../safety/schemas.js';
import type { ModerationContext } from './moderation.js';

async function recordVisibilityChange(
  context: ModerationContext,
  target: ReportTarget,
  targetUserId: string,
  hidden: boolean,
) {
  if (hidden) await resolveReports(context.transaction, target, 'actioned');
  await context.recordEvent({ ...target, targetUserId, action: hidden ? 'hide' : 'restore' });
}

/** Hides or restores. Idempotent. A finished challenge is ranked and awarded again. */
export async function moderateSubmission(context: ModerationContext, id: string, hidden: boolean) {
  const { transaction, clock } = context;
  const getSubmission = () =>
    transaction
      .selectFrom('submissions')
      .innerJoin('users', 'users.id', 'submissions.userId')
      .select(['challengeId', 'userId', 'hidden', 'deletedAt'])
      .where('submissions.id', '=', id)
      .executeTakeFirstOrThrow(() => createNotFoundError('Submission', id));

  const { challengeId, userId } = await getSubmission();
  const challenge = await lockChallenge(transaction, challengeId, 'exclusive');
  // Read again, because the row may have changed during the wait for the lock.
  const submission = await getSubmission();
  if (Boolean(submission.hidden) === hidden) return;

  const pointEvent = { userId, challengeId, reason: 'submission' as const };
  if (hidden) await withdrawPoints(transaction, pointEvent);
  else if (!submission.deletedAt) await grantPoints(transaction, pointEvent, clock.now());

  await transaction.updateTable('submissions').set({ hidden }).where('id', '=', id).execute();
  await transaction
    .updateTable('challenges')
    .set({ submissionCount: challenge.submissionCount + (hidden ? -1 : 1) })
    .where('id', '=', challengeId)
    .execute();
  // The restored submission can complete a badge that later ones missed while it was hidden.
  if (!hidden && !submission.deletedAt) {
    await awardSubmissionBadges(transaction, { userId, challengeId, awardedAt: clock.now() });
  }
  if (challenge.status === 'resulted') await awardResults(transaction, challengeId, clock.now());
  await recordVisibilityChange(context, { targetType: 'submission', targetId: id }, userId, hidden);
}

/** Hides or restores. Idempotent. */
export async function moderateComment(context: ModerationContext, id: string, hidden: boolean) {
  const { authorId, isChanged } = await setCommentHidden(context.transaction, id, hidden);
  if (!isChanged) return;

  await recordVisibilityChange(context, { targetType: 'comment', targetId: id }, authorId, hidden);
}

export async function dismissReports(
  { transaction, recordEvent }: ModerationContext,
  target: ReportTarget,
) {
  if ((await resolveReports(transaction, target, 'dismissed')) === 0) return;

  const { targetUserId } = await transaction
    .selectFrom('reports')
    .select('targetUserId')
    .where((eb) => eb.and(target))
    .limit(1)
    .executeTakeFirstOrThrow();
  await recordEvent({ ...target, targetUserId, action: 'dismiss' });
}
