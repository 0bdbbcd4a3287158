import { randomBytes } from 'node:crypto';
import type { Updateable } from 'kysely';
import type { Tables } from '../../infrastructure/database/database.js';
import type { AuditAction } from '../../infrastructure/database/tables/safety.js';
import { createFieldError } from '../../infrastructure/http/api-error.js';
import { removeAccount } from '../account-deletion/account-deletion.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { findOpenChallenge, lockChallengesOfUser } from '../challenges/challenges.js';
import { deletePhotos } from '../media/photos.js';
import { resolveReports } from '../safety/reports.js';
import { lockUser } from '../safety/user-locks.js';
import { findUserSubmission } from '../submissions/submissions.js';
import { removeVotesOfUser } from '../votes/vote-removal.js';
import { formatResetDetail } from '../users/handles.js';
import { moderateSubmission } from './content-actions.js';
import type { ModerationContext } from './moderation.js';

function recordUserEvent(
  { recordEvent }: ModerationContext,
  userId: string,
  action: AuditAction,
  detail?: string,
) {
  return recordEvent({
    action,
    targetType: 'user',
    targetId: userId,
    targetUserId: userId,
    detail,
  });
}

async function updateUser(
  { transaction }: ModerationContext,
  userId: string,
  columns: Updateable<Tables['users']>,
) {
  await transaction.updateTable('users').set(columns).where('id', '=', userId).execute();
}

function resolveUserReports({ transaction }: ModerationContext, userId: string) {
  return resolveReports(transaction, { targetType: 'user', targetId: userId }, 'actioned');
}

/** Idempotent, so a later call can still confirm vote fraud. */
export async function suspendUser(
  context: ModerationContext,
  userId: string,
  { isVoteFraud }: { isVoteFraud: boolean },
) {
  const { transaction, clock } = context;
  await lockChallengesOfUser(transaction, userId);
  const { suspendedAt } = await lockUser(transaction, userId, 'exclusive');
  if (!suspendedAt) {
    await updateUser(context, userId, { suspendedAt: clock.now() });
    await revokeUserSessions(transaction, userId);
    await recordUserEvent(context, userId, 'suspend');
  }
  await resolveUserReports(context, userId);

  const challenge = await findOpenChallenge(transaction, clock.now());
  if (!challenge) return;

  const submission = await findUserSubmission(transaction, userId, challenge.id);
  if (submission) await moderateSubmission(context, submission.id, true);
  if (!isVoteFraud) return;

  const voteCount = await removeVotesOfUser(transaction, userId, challenge.id);
  if (voteCount === 0) return;
  await recordUserEvent(
    context,
    userId,
    'removeVotes',
    `${voteCount} in week ${challenge.weekNumber}`,
  );
}

/** A submission that the suspension hid stays hidden until it is restored. */
export async function reinstateUser(context: ModerationContext, userId: string) {
  const { suspendedAt } = await lockUser(context.transaction, userId, 'exclusive');
  if (!suspendedAt) return;

  await updateUser(context, userId, { suspendedAt: null });
  await recordUserEvent(context, userId, 'reinstate');
}

/** Generates a handle, because a null one would lock the user out and read as a deleted account. */
export async function resetHandle(context: ModerationContext, userId: string) {
  const user = await lockUser(context.transaction, userId, 'exclusive');
  if (user.handle === null) return;

  const handle = `baker_${randomBytes(5).toString('hex')}`;
  await updateUser(context, userId, { handle });
  await resolveUserReports(context, userId);
  await recordUserEvent(context, userId, 'resetHandle', formatResetDetail(user.handle));
}

export async function resetAvatar(context: ModerationContext, userId: string) {
  const { avatarKey } = await lockUser(context.transaction, userId, 'exclusive');
  if (avatarKey === null) return;

  await updateUser(context, userId, { avatarKey: null });
  await deletePhotos(context.transaction, [avatarKey], context.clock.now());
  await resolveUserReports(context, userId);
  await recordUserEvent(context, userId, 'resetAvatar');
}

/** For a request by mail. `confirmation` must be the user's handle or email address. */
export async function deleteUser(context: ModerationContext, userId: string, confirmation: string) {
  const user = await context.transaction
    .selectFrom('users')
    .select(['handle', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (confirmation !== user?.handle && confirmation !== user?.email?.toLowerCase()) {
    throw createFieldError(
      'validation_failed',
      'confirmation',
      'That is not the handle or the email address of this account',
    );
  }
  await removeAccount(context.transaction, userId, context.clock);
  await recordUserEvent(context, userId, 'deleteAccount');
}
