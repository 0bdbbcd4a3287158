import { createComment } from '../../src/features/comments/comment-writes.js';
import { markNotificationsRead } from '../../src/features/notifications/notifications.js';
import { castVote } from '../../src/features/votes/votes.js';
import { hashSha256 } from '../../src/infrastructure/hash.js';
import type { Services } from '../../src/services.js';
import { UNREAD_ACTIVITY, type SeedComment } from './comments.js';
import type { Handle } from './users.js';
import type { SeedSubmission } from './weeks.js';

export type SeedUser = { id: string; handle: Handle };
export type StoredSubmission = { id: string; seed: SeedSubmission };

export function getUser(users: SeedUser[], handle: Handle) {
  const user = users.find((candidate) => candidate.handle === handle);
  if (!user) throw new Error(`No seed user has the handle ${handle}`);
  return user;
}

/** Takes `count` voters from `offset` in an order that looks random and is the same in every run. */
export async function seedVotes(
  services: Services,
  users: SeedUser[],
  { id, seed: [author, pizza] }: StoredSubmission,
  offset: number,
  count: number,
) {
  const getSortKey = (user: SeedUser) => hashSha256(`${author}:${pizza}:${user.handle}`);
  const voters = users
    .filter(({ handle }) => handle !== author && handle !== 'first_timer')
    .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)))
    .slice(offset, offset + count);
  await Promise.all(voters.map((voter) => castVote(services, voter.id, id)));
}

export async function seedComment(
  services: Services,
  users: SeedUser[],
  { id, seed: [baker] }: StoredSubmission,
  [author, body]: SeedComment,
) {
  await createComment(services, getUser(users, author === 'baker' ? baker : author).id, id, {
    body,
  });
}

/** Marks every notification as read, then gives ana_bakes two unread ones. */
export async function seedUnreadActivity(
  services: Services,
  users: SeedUser[],
  openSubmissions: StoredSubmission[],
) {
  for (const user of users) await markNotificationsRead(services.database, user.id);

  const submission = openSubmissions.find(({ seed: [author] }) => author === 'ana_bakes');
  if (!submission) throw new Error('ana_bakes has no submission in the open challenge');
  const [, , voteCount] = submission.seed;
  await seedComment(services, users, submission, UNREAD_ACTIVITY.comment);
  await seedVotes(services, users, submission, voteCount, UNREAD_ACTIVITY.voteCount);
}
