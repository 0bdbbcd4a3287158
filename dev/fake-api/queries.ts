import { requireFound } from './problem';
import type { FakeState, FakeSubmission, FakeUser, Schemas } from './state';

export function getServerTime(state: FakeState): string {
  return new Date(Date.now() + state.clockOffsetMs).toISOString();
}

export function getOpenChallenge(state: FakeState): Schemas['Challenge'] | null {
  const challenge = state.currentChallenge;
  if (challenge?.status !== 'open' || challenge.closesAt < getServerTime(state)) return null;
  const submissions = state.submissions.filter(
    ({ challengeId, isHidden }) => challengeId === challenge.id && !isHidden,
  );
  return { ...challenge, submissionCount: submissions.length };
}

export function getUserByHandle(state: FakeState, handle: string): FakeUser {
  const user = state.users.find((candidate) => candidate.handle === handle);
  if (!user) throw new Error(`No user in state.users has handle "${handle}"`);
  return user;
}

export function findOpenSubmission(state: FakeState, userId: string): FakeSubmission | undefined {
  return state.submissions.find(
    ({ author, challengeId }) => author.id === userId && challengeId === state.currentChallenge?.id,
  );
}

export function isBlocked(state: FakeState, viewer: FakeUser, userId: string): boolean {
  return state.blocks.some(
    ({ blockerId, blockedId }) =>
      (blockerId === viewer.id && blockedId === userId) ||
      (blockerId === userId && blockedId === viewer.id),
  );
}

export function listVisibleSubmissions(state: FakeState, viewer: FakeUser): FakeSubmission[] {
  return state.submissions.filter(
    ({ author, isHidden }) => !isHidden && !isBlocked(state, viewer, author.id),
  );
}

export function requireSubmission(state: FakeState, viewer: FakeUser, id: string): FakeSubmission {
  return requireFound(
    listVisibleSubmissions(state, viewer).find((submission) => submission.id === id),
  );
}

export function hasVoted(state: FakeState, viewer: FakeUser, submissionId: string): boolean {
  return state.votes.some(
    (vote) => vote.submissionId === submissionId && vote.voterId === viewer.id,
  );
}

export function listVisibleNotifications(state: FakeState, viewer: FakeUser) {
  return viewer.notifications.filter(
    (item) => item.type !== 'comment' || !isBlocked(state, viewer, item.author.id),
  );
}

export function countUnreadNotifications(state: FakeState, viewer: FakeUser): number {
  return listVisibleNotifications(state, viewer).filter(({ read }) => !read).length;
}

/** The cursor is the index of the page's first item. */
export function getPage<Item>(state: FakeState, items: Item[], cursor = '0') {
  const startIndex = Number(cursor);
  const endIndex = startIndex + state.pageSize;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
