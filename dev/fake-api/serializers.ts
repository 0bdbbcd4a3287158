import { hasVoted } from './queries';
import type { FakeState, FakeSubmission, FakeUser, Schemas } from './state';

export function toUserSummary(user: Schemas['UserSummary']): Schemas['UserSummary'] {
  return { id: user.id, handle: user.handle, avatarKey: user.avatarKey };
}

export function toAccount(user: FakeUser): Schemas['Account'] {
  const { email, authProvider, isEmailVerified, locale, totalPoints, createdAt } = user;
  const details = { email, authProvider, isEmailVerified, locale, totalPoints, createdAt };
  return { ...toUserSummary(user), ...details };
}

/** Applies a later handle or avatar change. An author absent from `state.users` stays as stored. */
export function refreshAuthor<Item extends { author: Schemas['UserSummary'] }>(
  state: FakeState,
  item: Item,
): Item {
  const user = state.users.find(({ id }) => id === item.author.id);
  return user ? { ...item, author: toUserSummary(user) } : item;
}

export function toSubmission(
  state: FakeState,
  viewer: FakeUser,
  submission: FakeSubmission,
): Schemas['Submission'] {
  const { isHidden, ...fields } = refreshAuthor(state, submission);
  return {
    ...fields,
    hasVoted: hasVoted(state, viewer, submission.id),
    commentCount: state.comments.filter(({ submissionId }) => submissionId === fields.id).length,
  };
}

export function toHistoryItem(submission: FakeSubmission): Schemas['HistoryItem'] {
  const { id, weekNumber, photos, voteCount, finalRank, isHidden } = submission;
  return { submissionId: id, weekNumber, photo: photos[0] ?? null, voteCount, finalRank, isHidden };
}
